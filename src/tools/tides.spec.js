import { HOUR_MS } from './dates'
import { findNextTideEvent, getTideHeight } from './tides'

const EVENTS = [
  { time: 0, type: 'low', heightM: 0 },
  { time: 6 * HOUR_MS, type: 'high', heightM: 0.2 },
  { time: 72 * HOUR_MS, type: 'low', heightM: 0 }
]

describe('getTideHeight', () => {
  it.each([
    [0, 0],
    [2, 0.05],
    [3, 0.1]
  ])('follows a cosine: hour %s is %s m', (hour, expectedHeightM) => {
    expect(getTideHeight(EVENTS, hour * HOUR_MS)).toBeCloseTo(expectedHeightM, 5)
  })

  it.each([-1, 30, 73])('has no height at hour %s, which the table does not cover', (hour) => {
    expect(getTideHeight(EVENTS, hour * HOUR_MS)).toBeNull()
  })
})

describe('findNextTideEvent', () => {
  it('ignores an extreme beyond a gap', () => {
    expect(findNextTideEvent(EVENTS, 7 * HOUR_MS)).toBeUndefined()
  })
})
