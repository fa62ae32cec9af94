import { useTranslation } from 'react-i18next'

import { useSpots } from '../../store'
import { NotFoundState, QueryView, Screen } from '../../ui'
import { ConditionReportForm } from './components/ConditionReportForm'

export function ReportConditionsScreen({ route }) {
  const { t } = useTranslation()
  const query = useSpots()
  const spot = query.data?.find(({ id }) => id === route.params.spotId)
  if (spot) return <ConditionReportForm spot={spot} />
  return (
    <Screen isModal title={t('conditions.formTitle')}>
      <QueryView query={query}>{() => <NotFoundState />}</QueryView>
    </Screen>
  )
}
