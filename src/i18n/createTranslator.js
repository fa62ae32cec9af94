import { createInstance } from 'i18next'

import en from './en.json'
import it from './it.json'

export const LANGUAGES = ['en', 'it']

export function createTranslator(language) {
  const translator = createInstance()
  translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, it: { translation: it } },
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false }
  })
  return translator
}
