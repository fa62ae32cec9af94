import { screen, userEvent } from '@testing-library/react-native'

import { sharedItems } from '../../../dev/fakes/sharing'
import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'

const REGATTA = {
  id: 'regatta',
  title: 'Winter series',
  sport: 'sailing',
  startDate: '2027-01-16',
  endDate: '2027-01-17',
  venue: 'Messina',
  organiser: 'Harbour Club',
  description: 'Two races.'
}
const DIVE = {
  ...REGATTA,
  id: 'dive',
  title: 'Clean-up day',
  sport: 'diving',
  startDate: '2027-02-01',
  endDate: '2027-02-01'
}
const EVENTS = [REGATTA, DIVE]
const FAILURE = createErrorResponse(503, 'service_unavailable')

const getButton = (name) => screen.getByRole('button', { name })
const listHeadings = () => screen.getAllByRole('heading').map(({ props }) => props.children)

async function pressElement(element) {
  await userEvent.press(element)
  await advanceTime(100)
}

/** Opens `path` against a server that stores the member's season. */
async function renderSchedule(path, { season = [], user = TEST_MEMBER, routes } = {}) {
  const savedEvents = new Set(season)
  const server = await renderApp({
    path,
    user,
    routes: {
      'GET /events': ({ params }) =>
        createPage(EVENTS.filter(({ sport }) => sport === (params.sport ?? sport))),
      'GET /events/regatta': REGATTA,
      'GET /me/season': () => createPage([...savedEvents]),
      'PUT /me/season/regatta': () => {
        savedEvents.add(REGATTA)
      },
      'DELETE /me/season/regatta': () => {
        savedEvents.delete(REGATTA)
      },
      ...routes
    }
  })
  await advanceTime(100)
  return server
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-10T12:00:00Z'))
  sharedItems.length = 0
  jest.spyOn(console, 'info').mockImplementation(() => {})
})

describe('Schedule', () => {
  it('groups events by month', async () => {
    await renderSchedule('schedule')

    expect(listHeadings()).toEqual(['Schedule', 'January 2027', 'February 2027'])
  })

  it('shows calendar dates unshifted on a phone in Los Angeles', async () => {
    await renderSchedule('schedule')

    expect(screen.getByText('16–17 Jan · Messina')).toBeOnTheScreen()
  })

  it('lists an event in progress under the current month', async () => {
    const ongoingEvent = { ...REGATTA, startDate: '2026-12-28' }

    await renderSchedule('schedule', { routes: { 'GET /events': createPage([ongoingEvent]) } })

    expect(listHeadings()).toEqual(['Schedule', 'January 2027'])
    expect(screen.getByText('Sailing · On today')).toBeOnTheScreen()
  })

  it("drops an event at the region's midnight without a refresh", async () => {
    jest.setSystemTime(new Date('2027-01-17T22:59:30Z'))
    await renderSchedule('schedule')

    await advanceTime(60_000)

    expect(listHeadings()).toEqual(['Schedule', 'February 2027'])
  })

  it('filters by sport', async () => {
    await renderSchedule('schedule')

    await pressElement(screen.getByRole('radio', { name: 'Diving' }))

    expect(screen.getByText(DIVE.title)).toBeOnTheScreen()
    expect(screen.queryByText(REGATTA.title)).not.toBeOnTheScreen()
  })

  it('filters the cached schedule when the server fails', async () => {
    const server = await renderSchedule('schedule')
    server.routes['GET /events'] = FAILURE

    await pressElement(screen.getByRole('radio', { name: 'Diving' }))

    expect(screen.getByText(DIVE.title)).toBeOnTheScreen()
  })

  it('offers all sports when one has no events', async () => {
    await renderSchedule('schedule')
    await pressElement(screen.getByRole('radio', { name: 'Cycling' }))

    await pressElement(getButton('Show all sports'))

    expect(screen.getByText(REGATTA.title)).toBeOnTheScreen()
  })

  it('fills the bookmark before the server answers', async () => {
    const routes = { 'PUT /me/season/regatta': () => new Promise(() => {}) }
    await renderSchedule('schedule', { routes })

    await pressElement(getButton('Add Winter series to My Season'))

    expect(getButton('Remove Winter series from My Season')).toBeOnTheScreen()
  })

  it('rolls the bookmark back when the server fails', async () => {
    const server = await renderSchedule('schedule')
    Object.assign(server.routes, { 'PUT /me/season/regatta': FAILURE, 'GET /me/season': FAILURE })

    await pressElement(getButton('Add Winter series to My Season'))

    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen()
    expect(getButton('Add Winter series to My Season')).toBeOnTheScreen()
  })

  it('leaves the bookmark unchanged while offline', async () => {
    await renderSchedule('schedule')
    await setOnline(false)

    await pressElement(getButton('Add Winter series to My Season'))

    expect(screen.getByText(/Try again when you're connected/)).toBeOnTheScreen()
    expect(getButton('Add Winter series to My Season')).toBeOnTheScreen()
  })

  it('asks a visitor to sign in before saving', async () => {
    await renderSchedule('schedule', { user: null })

    await pressElement(getButton('Add Winter series to My Season'))

    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen()
  })
})

describe('Event', () => {
  it('shows the date, venue, organiser and description', async () => {
    await renderSchedule('events/regatta')

    for (const text of ['Sat 16 Jan – Sun 17 Jan 2027', 'Messina', 'Harbour Club', 'Two races.']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
  })

  it('counts the days until the start', async () => {
    await renderSchedule('events/regatta')

    expect(screen.getByText('In 6 days')).toBeOnTheScreen()
  })

  it('shares its public page', async () => {
    await renderSchedule('events/regatta')

    await pressElement(getButton('Share'))

    expect(sharedItems).toEqual([
      { title: REGATTA.title, url: 'https://refolo.example/share/events/regatta' }
    ])
  })

  it('does not show the cached copy of a deleted event', async () => {
    await renderSchedule('schedule')

    await pressElement(screen.getByText(DIVE.title))

    expect(screen.getByText('No longer available')).toBeOnTheScreen()
  })
})

describe('My Season', () => {
  it('lists past events after the upcoming ones', async () => {
    const pastEvent = { ...DIVE, startDate: '2026-12-05', endDate: '2026-12-05' }

    await renderSchedule('my-season', { season: [pastEvent, REGATTA] })

    expect(listHeadings()).toEqual(['My Season', 'January 2027', 'Past events'])
  })

  it('shows the empty state after the last event is removed', async () => {
    await renderSchedule('my-season', { season: [REGATTA] })

    await pressElement(getButton('Remove Winter series from My Season'))

    expect(screen.getByText('Your season is empty')).toBeOnTheScreen()
  })

  it('restores a removed event on undo', async () => {
    await renderSchedule('my-season', { season: [REGATTA] })
    await pressElement(getButton('Remove Winter series from My Season'))

    await pressElement(getButton('Undo'))

    expect(screen.getByText(REGATTA.title)).toBeOnTheScreen()
  })

  it('leads from the empty state to the schedule', async () => {
    await renderSchedule('my-season')

    await pressElement(getButton('Browse the schedule'))

    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected()
  })

  it('shares the exported calendar', async () => {
    const calendar = new Response('BEGIN:VCALENDAR', {
      headers: { 'Content-Type': 'text/calendar' }
    })
    await renderSchedule('my-season', {
      season: [REGATTA],
      routes: { 'GET /me/season.ics': calendar }
    })

    await pressElement(getButton('Export to calendar'))

    expect(sharedItems).toEqual([
      { fileName: 'refolo-my-season.ics', mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' }
    ])
  })

  it('reports a failed export', async () => {
    await renderSchedule('my-season', {
      season: [REGATTA],
      routes: { 'GET /me/season.ics': FAILURE }
    })

    await pressElement(getButton('Export to calendar'))

    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen()
    expect(sharedItems).toEqual([])
  })
})
