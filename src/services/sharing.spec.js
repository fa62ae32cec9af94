import ReactNativeBlobUtil from 'react-native-blob-util'
import Share from 'react-native-share'

import { shareLink, shareTextFile } from './sharing'

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn() }
}))
jest.mock('react-native-share', () => ({ open: jest.fn() }))

const LINK = { title: 'Regatta', url: 'https://refolo.example/share/events/1' }
const FILE = { fileName: 'season.ics', mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' }

beforeEach(() => {
  Share.open.mockReset()
  ReactNativeBlobUtil.fs.writeFile.mockReset()
})

it('shares a link with its title', async () => {
  await shareLink(LINK)

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining(LINK))
})

it('shares the text as a file in the cache directory', async () => {
  await shareTextFile(FILE)

  expect(ReactNativeBlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/season.ics',
    FILE.text,
    'utf8'
  )
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/season.ics', type: 'text/calendar' })
  )
})

it.each([
  ['link', () => shareLink(LINK)],
  ['file', () => shareTextFile(FILE)]
])('resolves when sharing a %s is cancelled', async (_kind, shareItem) => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share')
    return { success: false, dismissedAction: true }
  })

  await expect(shareItem()).resolves.toBeUndefined()
})

it('rejects without opening the share sheet when the file cannot be written', async () => {
  ReactNativeBlobUtil.fs.writeFile.mockRejectedValue(new Error('ENOSPC'))

  await expect(shareTextFile(FILE)).rejects.toThrow('ENOSPC')
  expect(Share.open).not.toHaveBeenCalled()
})
