import { addCalendarDays } from '../../src/tools/dates'
import { callApi } from './server'

export const getFutureDate = (dayCount) =>
  addCalendarDays(new Date().toISOString().slice(0, 10), dayCount)

export function createCrewPost(session, overrides) {
  const body = {
    type: 'seeking-crew',
    title: 'Trimmer for the spring series',
    fromDate: getFutureDate(10),
    toDate: getFutureDate(11),
    port: 'Messina',
    places: 1,
    ...overrides
  }
  return callApi('POST', '/crew-posts', { session, body })
}
