import { useTranslation } from 'react-i18next'

import { Screen } from '../../ui'

export function WindScreen() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.Wind')} />
}
