import {
  createCurrentCurve,
  findNextSlack,
  getCurrent,
  isWindAgainstCurrent,
  listCurrentEvents
} from './currents'
import { HOUR_MS } from './dates'

/** Each row is `[hour, speedKn, dirDeg]`. */
const createCurve = (...rows) =>
  createCurrentCurve(
    rows.map(([hour, speedKn, dirDeg]) => ({ time: hour * HOUR_MS, speedKn, dirDeg }))
  )

describe('createCurrentCurve', () => {
  it('makes the northward flow positive, even when the southward one is stronger', () => {
    const curve = createCurve([0, 4, 210], [1, 1, 30])

    expect(curve.points.map(({ value }) => value)).toEqual([-4, 1])
  })
})

describe('getCurrent', () => {
  it('interpolates directions across north', () => {
    expect(getCurrent(createCurve([0, 2, 355], [1, 2, 15]), HOUR_MS / 2).dirDeg).toBe(5)
  })

  it('passes through slack water at a reversal instead of turning sideways', () => {
    const curve = createCurve([0, 1, 30], [1, 1, 210])

    const directions = [0.25, 0.5, 0.75].map((hour) => getCurrent(curve, hour * HOUR_MS).dirDeg)

    expect(directions).toEqual([30, null, 210])
  })

  it('follows a sine between the slack and the maximum of an event table', () => {
    expect(getCurrent(createCurve([0, 0, null], [3, 4, 30]), HOUR_MS).speedKn).toBeCloseTo(2)
  })

  it('never exceeds the predicted maximum', () => {
    const curve = createCurve([0, 1, 30], [1, 3, 30], [2, 3, 30], [3, 1, 30])

    expect(getCurrent(curve, 1.5 * HOUR_MS).speedKn).toBe(3)
  })

  it('holds a single point for an hour only', () => {
    const curve = createCurve([0, 2, 0])

    expect(getCurrent(curve, HOUR_MS)).toEqual({ speedKn: 2, dirDeg: 0 })
    expect(getCurrent(curve, HOUR_MS + 1)).toBeNull()
  })

  it('has no value inside a gap of the table', () => {
    expect(getCurrent(createCurve([0, 2, 30], [48, 2, 30]), 24 * HOUR_MS)).toBeNull()
  })
})

describe('listCurrentEvents', () => {
  it('places a slack between two opposite samples', () => {
    const events = listCurrentEvents(createCurve([0, 3, 30], [1, 1, 210]))

    expect(events).toEqual([{ type: 'slack', time: 0.75 * HOUR_MS }])
  })

  it('lists only the strongest peak between two slacks', () => {
    const curve = createCurve([0, 0, null], [1, 2, 30], [2, 1, 30], [3, 3, 30], [4, 0, null])

    expect(listCurrentEvents(curve).map(({ speedKn }) => speedKn)).toEqual([
      undefined,
      3,
      undefined
    ])
  })
})

describe('findNextSlack', () => {
  it('ignores a slack that is days away', () => {
    expect(findNextSlack([{ type: 'slack', time: 50 * HOUR_MS }], 0)).toBeUndefined()
  })
})

describe('isWindAgainstCurrent', () => {
  it.each([
    [12, 20, 1, 30, true],
    [12, 345, 1, 30, true],
    [12, 344, 1, 30, false],
    [12, 0, 1, 0, true],
    [11.9, 20, 1, 30, false],
    [12, 20, 0.9, 30, false],
    [25, 20, 3, 210, false],
    [25, null, 3, 0, false]
  ])(
    'wind %s kn from %s°, current %s kn to %s°: %s',
    (windKn, fromDeg, currentKn, toDeg, expected) => {
      const wind = { speedKn: windKn, dirDeg: fromDeg }

      expect(isWindAgainstCurrent(wind, { speedKn: currentKn, dirDeg: toDeg })).toBe(expected)
    }
  )
})
