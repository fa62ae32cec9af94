import { useTranslation } from 'react-i18next'

import { useServices } from '../../services'
import { useOpenLink } from '../news'

/** Returns `openPublicPage(pageName)`, which opens a server page in the app's language. */
export function useOpenPublicPage() {
  const { i18n } = useTranslation()
  const { config } = useServices()
  const openLink = useOpenLink()
  return (pageName) => openLink(`${config.apiUrl}/${pageName}?lang=${i18n.language}`)
}
