// i18next needs Intl.PluralRules, which Hermes lacks. Every entry point imports this module first.
import 'intl-pluralrules'
