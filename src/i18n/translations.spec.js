import { createTranslator } from '.'

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`)
  )
}

const getTexts = (language) =>
  Object.fromEntries(flattenTexts(createTranslator(language).getResourceBundle(language)))

it('has the same keys in English and Italian', () => {
  expect(Object.keys(getTexts('it')).sort()).toEqual(Object.keys(getTexts('en')).sort())
})

it.each([
  [1, '1 ora fa'],
  [2, '2 ore fa']
])('selects the Italian plural form for %i', (count, expected) => {
  expect(createTranslator('it').t('time.hoursAgo', { count })).toBe(expected)
})
