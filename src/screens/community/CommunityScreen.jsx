import { useTranslation } from 'react-i18next'

import { Screen } from '../../ui'

export function CommunityScreen() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.Community')} />
}
