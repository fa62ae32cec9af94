import { createInstance } from 'i18next'

import en_common from './en/common.json'
import en_account from './en/account.json'
import en_moderation from './en/moderation.json'
import en_wind from './en/wind.json'
import en_conditions from './en/conditions.json'
import en_alerts from './en/alerts.json'
import en_news from './en/news.json'
import en_schedule from './en/schedule.json'
import en_sea from './en/sea.json'
import en_market from './en/market.json'
import en_photos from './en/photos.json'
import en_crew from './en/crew.json'
import en_messages from './en/messages.json'
import it_common from './it/common.json'
import it_account from './it/account.json'
import it_moderation from './it/moderation.json'
import it_wind from './it/wind.json'
import it_conditions from './it/conditions.json'
import it_alerts from './it/alerts.json'
import it_news from './it/news.json'
import it_schedule from './it/schedule.json'
import it_sea from './it/sea.json'
import it_market from './it/market.json'
import it_photos from './it/photos.json'
import it_crew from './it/crew.json'
import it_messages from './it/messages.json'

const BUNDLES = {
  en: [
    en_common,
    en_account,
    en_moderation,
    en_wind,
    en_conditions,
    en_alerts,
    en_news,
    en_schedule,
    en_sea,
    en_market,
    en_photos,
    en_crew,
    en_messages
  ],
  it: [
    it_common,
    it_account,
    it_moderation,
    it_wind,
    it_conditions,
    it_alerts,
    it_news,
    it_schedule,
    it_sea,
    it_market,
    it_photos,
    it_crew,
    it_messages
  ]
}

export const LANGUAGES = ['en', 'it']

export function createTranslator(language) {
  const translator = createInstance()
  translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: {},
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false }
  })
  for (const name of LANGUAGES) {
    BUNDLES[name].forEach((bundle) =>
      translator.addResourceBundle(name, 'translation', bundle, true)
    )
  }
  return translator
}
