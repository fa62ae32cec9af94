import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { findNextSlack, getCurrent } from '../../../tools/currents'
import { DirectionArrow, Text, useFormat } from '../../../ui'
import { Tile } from './Tile'

export function CurrentTile({ query, table, now }) {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const { formatDirection, formatSpeed, formatTime } = useFormat()
  const current = getCurrent(table.curve, now)
  const nextSlack = findNextSlack(table.events, now)

  return (
    <Tile title={t('sea.current.now')} query={query} emptyMessage={t('sea.current.emptyNow')}>
      {current && (
        <>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <Text variant="numberLarge">{formatSpeed(current.speedKn)}</Text>
            {current.dirDeg !== null && (
              <DirectionArrow degrees={current.dirDeg} size={24} color={colors.primary} />
            )}
          </View>
          <Text variant="small">
            {current.dirDeg === null
              ? t('sea.current.slackWater')
              : t('sea.current.towards', { direction: formatDirection(current.dirDeg) })}
          </Text>
          {nextSlack && (
            <Text variant="small">
              {t('sea.current.slackAt', { time: formatTime(nextSlack.time) })}
            </Text>
          )}
          <Text variant="caption" color="textMuted" style={tw`mt-auto pt-1`}>
            {t('sea.current.predicted', { time: formatTime(now) })}
          </Text>
        </>
      )}
    </Tile>
  )
}
