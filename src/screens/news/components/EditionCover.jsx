import { useTheme } from '../../../styles'
import { Picture } from '../../../ui'

export function EditionCover({ edition, style }) {
  const { tw } = useTheme()
  return (
    <Picture
      url={edition.thumbUrl}
      icon="book-open-page-variant-outline"
      style={[tw`aspect-3/4 rounded-thumbnail border border-divider`, style]}
    />
  )
}
