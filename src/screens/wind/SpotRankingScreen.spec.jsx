import { fireEvent, screen, within } from '@testing-library/react-native'

import { createPage, renderApp } from '../../../dev/testing'
import {
  createBeach,
  createCape,
  createReading,
  createRegionForecast,
  NOW
} from '../../../dev/testing/windFixtures'

const getRows = () => screen.getAllByRole('button', { name: /^(Kite Beach|North Cape),/ })
const listRowNames = () => getRows().map((row) => row.props.accessibilityLabel.split(',')[0])

beforeEach(async () => {
  jest.setSystemTime(NOW)
  const cape = createCape({ latestReading: createReading({ speedKn: 26 }) })
  await renderApp({
    path: 'spots',
    routes: {
      'GET /spots': createPage([createBeach(), cape]),
      'GET /forecast': createRegionForecast({ beach: 22, cape: 9 })
    }
  })
  await screen.findByText('Kite Beach')
})

it('lists the strongest live wind first', () => {
  expect(listRowNames()).toEqual(['North Cape', 'Kite Beach'])
})

it("ranks by tomorrow's forecast", () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Tue 2' }))

  expect(listRowNames()).toEqual(['Kite Beach', 'North Cape'])
})

it('compares only the hours of daylight that remain today', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }))

  // 12:00 through 20:00; the sun sets at 20:14.
  expect(within(getRows()[0]).getAllByTestId('speed-cell')).toHaveLength(9)
})

it('filters by sport', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Kitesurf' }))

  expect(listRowNames()).toEqual(['Kite Beach'])
})

it('offers all spots when a sport has none', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Wingfoil' }))

  fireEvent.press(screen.getByRole('button', { name: 'Show all spots' }))

  expect(getRows()).toHaveLength(2)
})
