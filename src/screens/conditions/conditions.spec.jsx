import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { advanceTime, createPage, renderApp, setOnline, TEST_MEMBER } from '../../../dev/testing'
import {
  addPhotos,
  createPhotoService,
  getUploadedUrl,
  mockUploads
} from '../../../dev/testing/photos'
import { HOUR_MS, MINUTE_MS } from '../../tools/dates'

const REPORTS_PATH = '/spots/pellaro/reports'

const getButton = (name) => screen.getByRole('button', { name })
const pressRadio = (name) => userEvent.press(screen.getByRole('radio', { name }))
const getTimeAgo = (ageMs) => new Date(Date.now() - ageMs).toISOString()
const findRequest = (server, expectedRoute) =>
  server.requests.find(({ route }) => route === expectedRoute)

function createReport({ userId = 'member2', ageMs = 5 * MINUTE_MS, ...overrides } = {}) {
  return {
    id: 'report',
    userId,
    author: { id: userId, displayName: 'Marco T.' },
    speedKn: 10,
    dir: 'W',
    seaState: 'choppy',
    comment: 'Gusty inside.',
    photoUrl: null,
    thumbnailUrl: null,
    createdAt: getTimeAgo(ageMs),
    ...overrides
  }
}

function renderSpot({ readingAgeMs = 0, reports = [], remainingSeconds = 0, ...options } = {}) {
  const spot = {
    id: 'pellaro',
    name: 'Punta Pellaro',
    lat: 38,
    lon: 15.6,
    kind: 'spot',
    sports: [],
    sourceSpot: null,
    latestReading: { time: getTimeAgo(readingAgeMs), speedKn: 17.6, gustKn: 22, dirDeg: 20 }
  }
  const routes = {
    'GET /spots': createPage([spot]),
    'GET /spots/pellaro/report-cooldown': { remainingSeconds },
    [`GET ${REPORTS_PATH}`]: createPage(reports),
    [`POST ${REPORTS_PATH}`]: createReport()
  }
  return renderApp({ path: 'spots/pellaro', user: TEST_MEMBER, routes, ...options })
}

const renderForm = (options) => renderSpot({ path: 'spots/pellaro/report', ...options })

describe('the list', () => {
  it("shows a report in the member's unit", async () => {
    await renderSpot({ reports: [createReport()], preferences: { units: 'kmh' } })

    expect(await screen.findByText('18.5')).toBeOnTheScreen()
    expect(screen.getByText('km/h from W · Choppy')).toBeOnTheScreen()
  })

  it('drops a report at 24 hours while offline', async () => {
    await renderSpot({ reports: [createReport({ ageMs: 24 * HOUR_MS - MINUTE_MS })] })
    await screen.findByText('Gusty inside.')
    await setOnline(false)

    await advanceTime(2 * MINUTE_MS)

    expect(screen.getByText('No reports yet')).toBeOnTheScreen()
  })

  it('shows the sixth report on request', async () => {
    const reports = ['1', '2', '3', '4', '5', '6'].map((id) => createReport({ id }))
    await renderSpot({ reports })
    expect(await screen.findAllByText('Gusty inside.')).toHaveLength(5)

    await userEvent.press(getButton('Show more'))

    expect(screen.getAllByText('Gusty inside.')).toHaveLength(6)
  })

  it("offers to report or block on another member's report", async () => {
    await renderSpot({ reports: [createReport()] })

    await userEvent.press(await screen.findByLabelText(/^Actions for the report/))

    const [reportItem, blockItem] = screen.getAllByRole('menuitem')
    expect(reportItem).toHaveTextContent(/Report to moderators/)
    expect(blockItem).toHaveTextContent(/Block Marco T\./)
  })

  it("deletes the member's own report", async () => {
    const server = await renderSpot({ reports: [createReport({ userId: TEST_MEMBER.id })] })
    server.routes['DELETE /condition-reports/report'] = () => {
      server.routes[`GET ${REPORTS_PATH}`] = createPage([])
    }

    await userEvent.press(await screen.findByLabelText(/^Actions for the report/))
    await userEvent.press(screen.getByRole('menuitem', { name: /Delete/ }))
    await userEvent.press(screen.getByTestId('confirm-button'))

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen()
  })
})

describe('the form', () => {
  it('starts from the current reading', async () => {
    await renderForm()

    expect(screen.getByText('18 kn')).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: 'North-north-east' })).toBeChecked()
  })

  it('requires a sea state, and a direction when the reading is outdated', async () => {
    await renderForm({ readingAgeMs: 2 * HOUR_MS })

    await userEvent.press(getButton('Send report'))

    expect(screen.getByText('Choose the sea state.')).toBeOnTheScreen()
    expect(screen.getByText('Choose where the wind comes from.')).toBeOnTheScreen()
  })

  it('sends every field with an idempotency key', async () => {
    const uploads = mockUploads()
    const services = { photos: createPhotoService({ uris: ['file:///sea.jpg'] }) }
    const server = await renderForm({ services })
    await pressRadio('Waves')
    await pressRadio('West')
    await userEvent.press(getButton('More wind'))
    fireEvent.changeText(screen.getByLabelText('Comment'), '🌊'.repeat(280))
    await addPhotos('Take a photo')
    await uploads[0].succeed()

    await userEvent.press(getButton('Send report'))

    expect(findRequest(server, `POST ${REPORTS_PATH}`).body).toEqual({
      speedKn: 19,
      dir: 'W',
      seaState: 'waves',
      comment: '🌊'.repeat(280),
      photoUrl: getUploadedUrl('file:///sea.jpg'),
      idempotencyKey: expect.any(String)
    })
  })

  it('shows the time until the next report', async () => {
    await renderForm({ remainingSeconds: 12 * 60 })

    expect(await screen.findByText(/report again in 12 min/)).toBeOnTheScreen()
    expect(getButton('Send report')).toBeDisabled()
  })

  it('allows sending once that time has passed', async () => {
    await renderForm({ remainingSeconds: 60 })
    await screen.findByText(/report again/)

    await advanceTime(80_000)

    expect(getButton('Send report')).toBeEnabled()
  })
})
