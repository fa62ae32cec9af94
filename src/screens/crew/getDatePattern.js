/** Appends the year to `pattern` unless `calendarDate` falls in the year of `today`. */
export function getDatePattern(calendarDate, today, pattern) {
  return calendarDate.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`
}
