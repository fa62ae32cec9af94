import { useTranslation } from 'react-i18next'

import { useSpots } from '../../store'
import { ErrorState, QueryView, Screen } from '../../ui'
import { ConditionReportForm } from './components/ConditionReportForm'

const NOT_FOUND_ERROR = { status: 404, data: { code: 'not_found' } }

export function ReportConditionsScreen({ route }) {
  const { t } = useTranslation()
  const query = useSpots()
  const spot = query.data?.find(({ id }) => id === route.params.spotId)
  if (spot) return <ConditionReportForm spot={spot} />
  return (
    <Screen isModal title={t('conditions.formTitle')}>
      <QueryView query={query}>{() => <ErrorState error={NOT_FOUND_ERROR} />}</QueryView>
    </Screen>
  )
}
