import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import {
  isWarningForPort,
  isWarningListOutdated,
  listUnexpiredWarnings
} from '../../../tools/warnings'
import { Card, Icon, Notice, Skeleton, Text, useFormat } from '../../../ui'
import { WarningCard } from './WarningCard'

/** Says "no warnings" only with recent data, and always together with its age. */
export function WarningList({ query, port, now }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatAge } = useFormat()

  if (!query.data && !query.error) return <Skeleton style={tw`h-16 rounded-card`} />
  if (!query.data)
    return <Notice icon="help-circle-outline" message={t('sea.warning.loadFailed')} />

  const { items, updatedAt } = query.data
  const warnings = listUnexpiredWarnings(items, now).filter((warning) =>
    isWarningForPort(warning, port.id)
  )
  const cards = warnings.map((warning) => (
    <WarningCard key={warning.id} warning={warning} now={now} />
  ))
  const age = updatedAt && formatAge(updatedAt, now)

  if (isWarningListOutdated(updatedAt, now)) {
    const message = t(age ? 'sea.warning.outdated' : 'sea.warning.neverReceived', { age })
    return (
      <View style={tw`gap-2`}>
        {cards}
        <Notice icon="help-circle-outline" message={message} />
      </View>
    )
  }
  const ageLabel = (
    <Text variant="caption" color="textMuted">
      {t('sea.warning.updated', { age })}
    </Text>
  )
  if (warnings.length > 0) {
    return (
      <View style={tw`gap-2`}>
        {cards}
        <View style={tw`-my-1 items-end px-1`}>{ageLabel}</View>
      </View>
    )
  }
  return (
    <Card style={tw`flex-row items-center gap-3 py-3`}>
      <Icon name="check-circle-outline" color="primary" />
      <View style={tw`flex-1`}>
        <Text variant="smallStrong">{t('sea.warning.none', { port: port.name })}</Text>
        {ageLabel}
      </View>
    </Card>
  )
}
