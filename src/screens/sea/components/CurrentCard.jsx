import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { findNextSlack, getSignedSpeed } from '../../../tools/currents'
import { useFormat } from '../../../ui'
import { CurrentEventRow } from './CurrentEventRow'
import { DayChart } from './DayChart'
import { PredictionCard } from './PredictionCard'

export function CurrentCard({ query, table: { curve, events }, now }) {
  const { t } = useTranslation()
  const { formatDirection, formatDuration } = useFormat()
  const getSpeed = useCallback((time) => getSignedSpeed(curve, time), [curve])
  const nextSlack = findNextSlack(events, now)
  const [positiveLabel, negativeLabel] = [curve.positiveDeg, curve.negativeDeg].map((degrees) =>
    t('sea.current.towards', { direction: formatDirection(degrees) })
  )

  return (
    <PredictionCard
      title={t('sea.current.title')}
      status={
        nextSlack && t('sea.current.slackIn', { duration: formatDuration(nextSlack.time - now) })
      }
      query={query}
      events={events}
      EventRow={CurrentEventRow}
      empty={{
        icon: 'swap-vertical',
        title: t('sea.current.emptyTitle'),
        message: t('sea.emptyTable')
      }}
      note={t('sea.current.note')}
      now={now}
    >
      <DayChart
        getValue={getSpeed}
        now={now}
        label={t('sea.current.chartLabel')}
        signLabels={[positiveLabel, negativeLabel]}
      />
    </PredictionCard>
  )
}
