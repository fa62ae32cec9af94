import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { createTideEvents, findNextTideEvent, getTideHeight } from '../../../tools/tides'
import { useFormat } from '../../../ui'
import { DayChart } from './DayChart'
import { PredictionCard } from './PredictionCard'
import { TideEventRow } from './TideEventRow'

export function TideCard({ query, now }) {
  const { t } = useTranslation()
  const { formatDuration } = useFormat()
  const events = useMemo(() => createTideEvents(query.data?.items ?? []), [query.data])
  const getHeight = useCallback((time) => getTideHeight(events, time), [events])
  const nextEvent = findNextTideEvent(events, now)
  const datum = query.data?.datum

  return (
    <PredictionCard
      title={t('sea.tides.title')}
      status={
        nextEvent &&
        t(`sea.tides.${nextEvent.type}.next`, { duration: formatDuration(nextEvent.time - now) })
      }
      query={query}
      events={events}
      EventRow={TideEventRow}
      empty={{ icon: 'waves', title: t('sea.tides.emptyTitle'), message: t('sea.emptyTable') }}
      note={datum && t('sea.tides.datum', { datum })}
      now={now}
    >
      <DayChart getValue={getHeight} now={now} label={t('sea.tides.chartLabel')} />
    </PredictionCard>
  )
}
