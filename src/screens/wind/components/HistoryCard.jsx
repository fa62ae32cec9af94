import { useTranslation } from 'react-i18next'

import { useTheme } from '../../../styles'
import { HOUR_MS, MINUTE_MS, toTimestamp } from '../../../tools/dates'
import { Card, QueryView, Skeleton, Text, useClock } from '../../../ui'
import { HistoryChart } from './HistoryChart'

const HISTORY_DURATION_MS = 6 * HOUR_MS

export function HistoryCard({ query }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const endTime = useClock((now) => Math.ceil(now / MINUTE_MS) * MINUTE_MS)
  const startTime = endTime - HISTORY_DURATION_MS

  function renderHistory({ history }) {
    const samples = history.filter((sample) => toTimestamp(sample.time) >= startTime)
    if (samples.length > 0) {
      return <HistoryChart samples={samples} startTime={startTime} endTime={endTime} />
    }
    return (
      <Text variant="small" color="textMuted">
        {t('wind.history.empty')}
      </Text>
    )
  }

  return (
    <Card title={t('wind.history.title')}>
      <QueryView isCompact query={query} skeleton={<Skeleton style={tw`h-40`} />}>
        {renderHistory}
      </QueryView>
    </Card>
  )
}
