import { useTranslation } from 'react-i18next'

import { Screen } from '../../ui'

export function MySpaceScreen() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.MySpace')} />
}
