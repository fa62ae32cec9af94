const getMonthStart = (calendarDate) => `${calendarDate.slice(0, 7)}-01`

/**
 * Returns the list rows for `events`, which are in date order: those that have not ended under
 * month headings, then the others. An event in progress is listed under the current month.
 */
export function buildEventRows(events, today) {
  const rows = []
  let previousMonth = null
  for (const event of events.filter(({ endDate }) => endDate >= today)) {
    const month = getMonthStart(event.startDate > today ? event.startDate : today)
    if (month !== previousMonth) rows.push({ type: 'month', id: month, month })
    rows.push({ type: 'event', id: event.id, event })
    previousMonth = month
  }

  const pastEvents = events.filter(({ endDate }) => endDate < today)
  if (pastEvents.length > 0) rows.push({ type: 'past', id: 'past' })
  return [...rows, ...pastEvents.map((event) => ({ type: 'event', id: event.id, event }))]
}
