import { useEditionFile } from '../hooks/useEditionFile'
import { EditionDownload } from './EditionDownload'
import { EditionPages } from './EditionPages'

export function EditionReader({ edition }) {
  const file = useEditionFile(edition)
  if (!file.uri) return <EditionDownload edition={edition} file={file} />
  return <EditionPages edition={edition} uri={file.uri} onError={file.discardUnreadableFile} />
}
