import { useTranslation } from 'react-i18next'

import { Screen } from '../../ui'

export function ScheduleScreen() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.Schedule')} />
}
