import { HOUR_MS, toTimestamp } from './dates'

const LEVELS_BY_SEVERITY = ['red', 'orange', 'yellow']
// Bulletins are daily, and their time of issue varies.
const MAX_LIST_AGE_MS = 28 * HOUR_MS

export const isWarningActive = (warning, now) =>
  toTimestamp(warning.validFrom) <= now && now < toTimestamp(warning.validTo)

export const isWarningListOutdated = (updatedAt, now) =>
  updatedAt === null || now - toTimestamp(updatedAt) > MAX_LIST_AGE_MS

/** A warning with no `portIds` is for the whole region. */
export const isWarningForPort = ({ portIds }, portId) =>
  portIds.length === 0 || portIds.includes(portId)

/** Drops expired warnings. Active ones come first, then the more severe, then the earlier. */
export function listUnexpiredWarnings(warnings, now) {
  return warnings
    .filter((warning) => now < toTimestamp(warning.validTo))
    .sort(
      (first, second) =>
        isWarningActive(second, now) - isWarningActive(first, now) ||
        LEVELS_BY_SEVERITY.indexOf(first.level) - LEVELS_BY_SEVERITY.indexOf(second.level) ||
        toTimestamp(first.validFrom) - toTimestamp(second.validFrom)
    )
}

export function getWarningTexts({ headline, headlineIt, text, textIt }, language) {
  return language === 'it'
    ? { headline: headlineIt ?? headline, text: textIt ?? text }
    : { headline, text }
}
