export const SPEED_UNITS = ['kn', 'kmh', 'ms']

const FACTOR_BY_UNIT = { kn: 1, kmh: 1.852, ms: 0.5144 }

export const convertFromKnots = (speedKn, unit) => speedKn * FACTOR_BY_UNIT[unit]

export const convertToKnots = (speed, unit) => speed / FACTOR_BY_UNIT[unit]

export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount
  return Math.round(value * scale) / scale
}

/** Formats `value` with the decimal mark of `language`; `decimalCount` pads with zeros. */
export function formatDecimal(value, language, decimalCount) {
  const text =
    decimalCount === undefined
      ? String(value)
      : roundToDecimals(value, decimalCount).toFixed(decimalCount)
  return language === 'it' ? text.replace('.', ',') : text
}
