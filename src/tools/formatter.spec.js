import { TEST_TIME_ZONE } from '../../dev/testing/timeZone'
import { createTranslator } from '../i18n'
import { MINUTE_MS } from './dates'
import { createFormatter } from './formatter'

function createTestFormatter({ language = 'en', unit = 'kn' } = {}) {
  const { t } = createTranslator(language)
  return createFormatter({ t, language, unit, timeZone: TEST_TIME_ZONE })
}

it.each([
  [45, '45 min'],
  [180, '3 h'],
  [167, '2 h 47 min']
])('formats a duration of %i minutes as %s', (minuteCount, expected) => {
  expect(createTestFormatter().formatDuration(minuteCount * MINUTE_MS)).toBe(expected)
})

it('uses the decimal comma in Italian', () => {
  expect(createTestFormatter({ language: 'it', unit: 'kmh' }).formatSpeed(10)).toBe('18,5 km/h')
})

it('shows a dash for a missing speed', () => {
  expect(createTestFormatter().formatSpeed(null)).toBe('–')
})

it('translates an unknown error code as a general failure', () => {
  const error = { status: 500, data: { code: 'unheard_of' } }

  expect(createTestFormatter().formatError(error)).toMatch(/^Something went wrong/)
})
