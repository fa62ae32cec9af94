// Removes the parts of Node's Intl that Hermes lacks, so that tests fail if the app needs them.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter'
]) {
  delete Intl[name]
}
