import { formatAmount, formatPrice, parsePrice } from './prices'

it.each([
  ['150', 'en', 15000],
  ['0', 'en', 0],
  ['19,99', 'en', 1999],
  ['19.99', 'en', 1999],
  ['19,99', 'it', 1999],
  ['19.99', 'it', 1999],
  ['19,9', 'it', 1990],
  ['19,', 'it', 1900],
  ['1.500', 'it', 150000],
  ['1,500', 'en', 150000],
  ['1 500', 'it', 150000],
  ['1.500,00 €', 'it', 150000],
  ['1.500,00 €', 'en', 150000],
  ['€1,500.50', 'it', 150050],
  ['1.250.000', 'en', 125000000],
  [' 80 euro ', 'it', 8000]
])('parses %j in %s as %d cents', (text, language, priceCents) => {
  expect(parsePrice(text, language)).toEqual({ priceCents })
})

it.each([
  ['1.500', 'en'],
  ['1,500', 'it']
])('finds %j ambiguous in %s', (text, language) => {
  expect(parsePrice(text, language)).toEqual({ error: 'ambiguous' })
})

it.each(['', '€', 'abc', '-5', '1e3', '1.5.0', '1.500.00', '12,3456', '0,500', '15 0', '$5'])(
  'finds %j invalid',
  (text) => {
    expect(parsePrice(text, 'en')).toEqual({ error: 'invalid' })
  }
)

it.each([
  [240000, 'en', '€2,400'],
  [4550, 'en', '€45.50'],
  [5, 'en', '€0.05'],
  [123456789, 'it', '1.234.567,89\u00a0€']
])('formats %d cents in %s as %s', (priceCents, language, expectedText) => {
  expect(formatPrice(priceCents, language)).toBe(expectedText)
})

it.each(['en', 'it'])('parses every amount that it formats in %s', (language) => {
  const prices = [2525, 150000, ...Array.from({ length: 2000 }, (_, index) => index * 4999)]

  const parsedPrices = prices.map(
    (priceCents) => parsePrice(formatAmount(priceCents, language), language).priceCents
  )

  expect(parsedPrices).toEqual(prices)
})
