import { useTranslation } from 'react-i18next'

import { Screen } from '../../ui'

export function SeaScreen() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.Sea')} />
}
