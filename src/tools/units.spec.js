import { drawNumbers } from '../../dev/testing/seededRandom'
import { convertFromKnots, convertToKnots, formatDecimal, SPEED_UNITS } from './units'

it.each([
  ['kn', 10],
  ['kmh', 18.52],
  ['ms', 5.144]
])('converts 10 kn to %s', (unit, expectedSpeed) => {
  expect(convertFromKnots(10, unit)).toBeCloseTo(expectedSpeed, 6)
})

it.each(SPEED_UNITS)('converts any speed to %s and back', (unit) => {
  for (const speedKn of drawNumbers(200, 0, 150)) {
    expect(convertToKnots(convertFromKnots(speedKn, unit), unit)).toBeCloseTo(speedKn, 9)
  }
})

it('writes a decimal comma in Italian', () => {
  expect(formatDecimal(18.5, 'it')).toBe('18,5')
})

it('pads to a fixed number of decimals', () => {
  expect(formatDecimal(0.1, 'en', 2)).toBe('0.10')
})

it('writes no minus sign on a value that rounds to zero', () => {
  expect(formatDecimal(-0.3, 'en', 0)).toBe('0')
})
