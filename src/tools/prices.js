// Prices are integer euro cents, and are parsed from digits without floating point.

const MARKS_BY_LANGUAGE = {
  en: { group: ',', decimal: '.' },
  it: { group: '.', decimal: ',' }
}
const CURRENCY_PATTERN = /€|euro?/gi
// Euros, either plain or grouped by one repeated mark, then up to two decimals.
const PRICE_PATTERN = /^(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/
const THREE_DIGIT_SUFFIX_PATTERN = /^\d{1,3}([.,])\d{3}$/

/**
 * Parses a price as people type it. Returns `{ priceCents }`, or `{ error }` with 'invalid' or
 * 'ambiguous'. A single mark before three digits must be the group mark of `language`.
 */
export function parsePrice(text, language) {
  const amountText = text.replace(CURRENCY_PATTERN, '').trim()
  const singleMark = amountText.match(THREE_DIGIT_SUFFIX_PATTERN)?.[1]
  if (singleMark === MARKS_BY_LANGUAGE[language].decimal) return { error: 'ambiguous' }

  const match = amountText.match(PRICE_PATTERN)
  if (!match) return { error: 'invalid' }
  const [, euroText, groupMark, decimalMark, centText = ''] = match
  if (groupMark && groupMark === decimalMark) return { error: 'invalid' }
  return { priceCents: Number(euroText.replace(/\D/g, '') + centText.padEnd(2, '0')) }
}

/** Formats the amount without a symbol, and without decimals when they are zero. */
export function formatAmount(priceCents, language) {
  const { group, decimal } = MARKS_BY_LANGUAGE[language]
  const digits = String(priceCents).padStart(3, '0')
  const euroText = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group)
  const centText = digits.slice(-2)
  return centText === '00' ? euroText : `${euroText}${decimal}${centText}`
}

export function formatPrice(priceCents, language) {
  const amountText = formatAmount(priceCents, language)
  return language === 'it' ? `${amountText}\u00a0€` : `€${amountText}`
}
