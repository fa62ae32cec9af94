import { findBestLanguageTag } from 'react-native-localize'

import { LANGUAGES } from './createTranslator'

export * from './createTranslator'

export const getDeviceLanguage = () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en'
