import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { useServices } from '../../services'
import { useFeedback } from '../../ui'

/** Opens links in the phone's browser or mail app, and says so when it has none. */
export function useOpenLink() {
  const { t, i18n } = useTranslation()
  const { config } = useServices()
  const { showMessage } = useFeedback()

  const openLink = (url) =>
    Linking.openURL(url).catch(() => showMessage(t('account.about.linkFailed')))

  return {
    openLink,
    openPublicPage: (pageName) => openLink(`${config.apiUrl}/${pageName}?lang=${i18n.language}`)
  }
}
