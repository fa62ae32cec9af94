import { useImperativeHandle } from 'react'
import { View } from 'react-native'

export const createArticle = (overrides) => ({
  id: 'a1',
  title: 'Forty boats start',
  authorName: 'Chiara Veltri',
  category: 'regattas',
  publishedAt: '2025-06-01T22:30:00Z',
  bodyMd: 'The fleet left at noon.',
  readingMinutes: 4,
  coverUrl: 'https://refolo.example/media/cover.jpg',
  thumbUrl: 'https://refolo.example/media/cover-thumbnail.jpg',
  smallImageUrl: 'https://refolo.example/media/cover-small.jpg',
  imageUrls: ['https://refolo.example/media/cover.jpg'],
  ...overrides
})

export const createVideo = (overrides) => ({
  id: 'v1',
  title: 'Race highlights',
  url: 'https://refolo.example/media/race.mp4',
  thumbUrl: 'https://refolo.example/media/race-thumbnail.jpg',
  durationSec: 95,
  publishedAt: '2025-06-01T10:00:00Z',
  ...overrides
})

export const createEdition = (issueNumber) => ({
  id: `e${issueNumber}`,
  title: `Edition ${issueNumber}`,
  issueDate: `2025-0${issueNumber}-01`,
  coverUrl: `https://refolo.example/media/e${issueNumber}.jpg`,
  thumbUrl: `https://refolo.example/media/e${issueNumber}-thumbnail.jpg`,
  pdfUrl: `https://refolo.example/media/e${issueNumber}.pdf`,
  byteCount: 4_000_000,
  pageCount: 12
})

/**
 * A files service in memory; `byteCountByName` is its directory. A download completes at once,
 * unless a test replaces the implementation of `transfer({ write, signal })`.
 */
export function createMemoryFiles() {
  const byteCountByName = new Map()
  const transfer = jest.fn(async ({ write }) => write(createEdition(1).byteCount))
  return {
    byteCountByName,
    transfer,
    getFileUri: (fileName) => `file:///downloads/${fileName}`,
    deleteFile: async (fileName) => byteCountByName.delete(fileName),
    listFiles: async () =>
      Array.from(byteCountByName, ([fileName, byteCount]) => ({ fileName, byteCount })),
    downloadFile({ fileName, signal, onProgress }) {
      function write(byteCount) {
        byteCountByName.set(fileName, byteCount)
        onProgress(byteCount)
      }
      return transfer({ write, signal })
    }
  }
}

/** A `transfer` that writes 1 MB and then waits until it is aborted. */
export function stallTransfer({ write, signal }) {
  write(1_000_000)
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')))
  })
}

/** Returns a PDF service whose view exposes its props to `fireEvent` and records `setPage`. */
export function createTestPdfService() {
  const setPage = jest.fn()
  function PdfView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPage }))
    return <View testID="pdf-view" {...props} />
  }
  return { PdfView, setPage }
}

/** Returns a video service whose view exposes its props to `fireEvent` and records `seek`. */
export function createTestVideoService() {
  const seek = jest.fn()
  function VideoView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seek }))
    return <View testID="video-view" {...props} />
  }
  return { VideoView, seek }
}
