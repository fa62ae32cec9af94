import { screen, userEvent } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { advanceTime, renderApp, setOnline, TEST_MEMBER } from '../../../dev/testing'
import { addPhotos, createPhotoService, mockUploads } from '../../../dev/testing/photos'

const getButton = (name) => screen.getByRole('button', { name })
const createUris = (length) => Array.from({ length }, (_, index) => `file:///${index}.jpg`)

/** Opens the ad editor, which holds a PhotoField for 6 photos. Returns its uploads. */
async function renderField(pickResult = { uris: createUris(1) }) {
  const uploads = mockUploads()
  const services = { photos: createPhotoService(pickResult) }
  await renderApp({ path: 'ad-editor', user: TEST_MEMBER, services })
  return uploads
}

it('uploads one photo at a time and shows its progress', async () => {
  const uploads = await renderField({ uris: createUris(2) })
  await addPhotos()

  await uploads[0].reportProgress(40)

  expect(screen.getByLabelText('Uploading photo 1')).toHaveTextContent('40%')
  expect(screen.getByLabelText('Uploading photo 2')).toHaveTextContent('Waiting')
})

it('disables submitting until every photo is uploaded', async () => {
  const uploads = await renderField()
  await addPhotos()
  expect(getButton('Publish')).toBeDisabled()

  await uploads[0].succeed()

  expect(getButton('Publish')).toBeEnabled()
})

it('retries a failed upload on request', async () => {
  const uploads = await renderField()
  await addPhotos()
  await uploads[0].fail()

  await userEvent.press(getButton('Upload photo 1 again'))

  expect(uploads.map(({ uri }) => uri)).toEqual(['file:///0.jpg', 'file:///0.jpg'])
})

it('retries a failed upload after a reconnection', async () => {
  const uploads = await renderField()
  await addPhotos()
  await uploads[0].fail()

  await setOnline(false)
  await setOnline(true)

  expect(uploads).toHaveLength(2)
})

it('fails an upload that stalls for 30 seconds', async () => {
  await renderField()
  await addPhotos()

  await advanceTime(30_000)

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen()
})

it('continues a slow upload that makes progress', async () => {
  const uploads = await renderField()
  await addPhotos()

  await advanceTime(25_000)
  await uploads[0].reportProgress(10)
  await advanceTime(25_000)

  expect(uploads[0].isAborted).toBe(false)
})

it('explains a full media disk', async () => {
  const uploads = await renderField()
  await addPhotos()

  await uploads[0].respond(507, { code: 'storage_full' })

  expect(screen.getByText(/no room for new photos/)).toBeOnTheScreen()
})

it('aborts the upload of a removed photo', async () => {
  const uploads = await renderField()
  await addPhotos()

  await userEvent.press(getButton('Remove photo 1'))

  expect(uploads[0].isAborted).toBe(true)
})

it('takes no more than six photos', async () => {
  await renderField({ uris: createUris(8) })

  await addPhotos()

  expect(screen.getByText('6/6')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull()
})

it('leads to the settings when the camera is denied', async () => {
  await renderField({ uris: [], failure: 'denied' })
  await addPhotos('Take a photo')

  await userEvent.press(getButton('Open Settings'))

  expect(screen.getByText(/allow Camera for Refolo/)).toBeOnTheScreen()
  expect(Linking.openSettings).toHaveBeenCalled()
})
