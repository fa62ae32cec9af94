import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { api, usePagedQuery } from '../../store'
import { useTheme } from '../../styles'
import { DAY_MS, MINUTE_MS, toTimestamp } from '../../tools/dates'
import { Button, Card, EmptyState, QueryView, SkeletonRows, useClock } from '../../ui'
import { ConditionReportRow } from './components/ConditionReportRow'

const INITIAL_ROW_COUNT = 5
const ADDED_ROW_COUNT = 10

/** A card with the spot's reports of the last 24 hours, for use inside a scroll view. */
export function ConditionReportList({ spotId }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const now = useClock()
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
  const query = usePagedQuery(
    api.endpoints.listConditionReportPages,
    { spotId },
    { pollingInterval: MINUTE_MS }
  )
  // A list saved for offline use may hold reports that have expired since.
  const reports = query.data?.filter((report) => now - toTimestamp(report.createdAt) < DAY_MS)

  function handleShowMore() {
    const nextRowCount = rowCount + ADDED_ROW_COUNT
    setRowCount(nextRowCount)
    if (nextRowCount + ADDED_ROW_COUNT >= reports.length) query.fetchNextPage()
  }

  function renderReports() {
    if (reports.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="flag-outline"
          title={t('conditions.empty')}
          message={t('conditions.emptyMessage')}
        />
      )
    }
    return (
      <>
        {reports.slice(0, rowCount).map((report) => (
          <ConditionReportRow key={report.id} report={report} now={now} />
        ))}
        {reports.length > rowCount && (
          <Button variant="text" label={t('conditions.showMore')} onPress={handleShowMore} />
        )}
      </>
    )
  }

  return (
    <Card title={t('conditions.listTitle')} accessory={t('conditions.period')} style={tw`pb-1`}>
      <QueryView isCompact query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {renderReports}
      </QueryView>
    </Card>
  )
}
