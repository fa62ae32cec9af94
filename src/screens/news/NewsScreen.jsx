import { useTranslation } from 'react-i18next'

import { Screen } from '../../ui'

export function NewsScreen() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.News')} />
}
