import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, createPage, renderApp, setOnline } from '../../../dev/testing'
import {
  createEdition,
  createMemoryFiles,
  createTestPdfService,
  stallTransfer
} from '../../../dev/testing/magazineFixtures'

const ONLINE_ROUTES = {
  'GET /editions': createPage([createEdition(1)]),
  'GET /editions/e1': createEdition(1)
}

let files
let pdf

function renderNewsstand(routes = ONLINE_ROUTES) {
  return renderApp({ path: 'editions', routes, services: { files, pdf } })
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }))
  await advanceTime(100)
}

async function openReader() {
  await renderNewsstand()
  await pressButton(/Edition 1/)
}

async function closeApp() {
  await advanceTime(5000)
  screen.unmount()
}

beforeEach(() => {
  files = createMemoryFiles()
  pdf = createTestPdfService()
})

it('shows the progress of a download', async () => {
  files.transfer.mockImplementation(stallTransfer)

  await openReader()

  expect(await screen.findByText('Downloading · 1.0 MB of 4.0 MB')).toBeOnTheScreen()
})

it('deletes the partial file of a cancelled download', async () => {
  files.transfer.mockImplementation(stallTransfer)
  await openReader()

  await pressButton('Cancel')

  expect(files.byteCountByName.size).toBe(0)
  expect(screen.queryByText('Available offline')).not.toBeOnTheScreen()
})

it('opens the edition when a failed download is retried', async () => {
  files.transfer.mockRejectedValueOnce(new Error('Connection reset'))
  await openReader()

  await pressButton('Try again')

  expect(await screen.findByText('Page 1 of 12')).toBeOnTheScreen()
})

it('restarts a failed download when the connection returns', async () => {
  files.transfer.mockRejectedValueOnce(new Error('Connection reset'))
  await openReader()
  await setOnline(false)

  await setOnline(true)

  expect(await screen.findByText('Page 1 of 12')).toBeOnTheScreen()
})

it('marks an opened edition as available offline', async () => {
  await openReader()

  await pressButton('Back')

  expect(screen.getByText('Available offline')).toBeOnTheScreen()
})

it('counts a second tap that comes before the view has turned the page', async () => {
  await openReader()

  await pressButton('Next page')
  await pressButton('Next page')

  expect(pdf.setPage.mock.calls).toEqual([[2], [3]])
})

it('reopens at the last page after a restart', async () => {
  await openReader()
  fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 6)
  await closeApp()

  await openReader()

  expect(await screen.findByTestId('pdf-view')).toHaveProp('initialPage', 6)
})

it('removes the offline mark when the OS cleared the file', async () => {
  await openReader()
  await closeApp()
  files.byteCountByName.clear()

  await renderNewsstand()

  expect(await screen.findByText('Edition 1')).toBeOnTheScreen()
  expect(screen.queryByText('Available offline')).not.toBeOnTheScreen()
})

it('opens a cached edition without the server or a saved list', async () => {
  await openReader()
  await closeApp()
  await AsyncStorage.removeItem('persist:offlineCache')
  await renderNewsstand({ 'GET /editions': () => Promise.reject(new TypeError('No network')) })

  await pressButton(/Edition 1/)

  expect(await screen.findByText('Page 1 of 12')).toBeOnTheScreen()
})

it('downloads a new copy when the cached one cannot be read', async () => {
  await openReader()
  fireEvent(await screen.findByTestId('pdf-view'), 'error')

  await pressButton('Try again')

  expect(await screen.findByText('Page 1 of 12')).toBeOnTheScreen()
  expect(files.transfer).toHaveBeenCalledTimes(2)
})

it('refuses an unsafe link in an edition', async () => {
  await openReader()

  fireEvent(await screen.findByTestId('pdf-view'), 'linkPress', 'intent://scan')

  expect(await screen.findByText("This link can't be opened.")).toBeOnTheScreen()
})
