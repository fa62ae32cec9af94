/** The browser's own date input. In Jest it is a host element, found by its label. */
export function DatePicker({ value, minDate, maxDate, onSelect, appearance }) {
  function handleChange({ target }) {
    if (target.value >= minDate && target.value <= maxDate) onSelect(target.value)
  }

  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={handleChange}
      style={{ padding: 12, fontSize: 16, colorScheme: appearance.isDark ? 'dark' : 'light' }}
    />
  )
}
