// i18next needs Intl.PluralRules, which Hermes lacks. Every entry point imports this module first.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import '@formatjs/intl-pluralrules/locale-data/it.js'
