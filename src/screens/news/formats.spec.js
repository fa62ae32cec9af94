import { formatPlaybackTime } from './formats'

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [750, '12:30'],
  [3723, '1:02:03']
])('formats %d s as %s', (timeSec, expectedText) => {
  expect(formatPlaybackTime(timeSec)).toBe(expectedText)
})
