import { Trans, useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { getWindBand, isReadingOutdated } from '../../../tools/wind'
import { Card, Tag, Text, useClock, useFormat } from '../../../ui'
import { CompassDial } from './CompassDial'

export function LiveCard({ reading, sourceSpot }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatAge, formatDirection, formatSpeed, formatSpeedValue, formatTime, unitLabel } =
    useFormat()
  const now = useClock()
  const { time, speedKn, gustKn, dirDeg } = reading
  const isOutdated = isReadingOutdated(time, now)
  const isCalm = speedKn === 0
  const hasDirection = !isCalm && dirDeg !== null
  const color = isOutdated ? 'textMuted' : 'text'
  const timeValues = { time: formatTime(time), age: formatAge(time, now) }
  const emphasis = { b: <Text color={color} style={tw`font-body-bold`} /> }

  return (
    <Card accessible testID="live-card">
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          {isOutdated && (
            <Tag label={t('time.outdated')} icon="clock-alert-outline" style={tw`mb-1`} />
          )}
          <Text variant="small" color="textMuted">
            {t(isOutdated ? 'wind.live.lastReading' : 'wind.live.title', timeValues)}
          </Text>
          <Text variant="numberHuge" color={color} maxFontSizeMultiplier={1.2}>
            {isCalm ? t('wind.calm') : formatSpeedValue(speedKn)}
            {!isCalm && <Text variant="number" color="textMuted">{` ${unitLabel}`}</Text>}
          </Text>
          <View style={tw`flex-row flex-wrap gap-x-3`}>
            <Text color={color}>
              <Trans
                i18nKey="wind.live.gusts"
                values={{ speed: formatSpeed(gustKn) }}
                components={emphasis}
              />
            </Text>
            {hasDirection && (
              <Text color={color}>
                <Trans
                  i18nKey="wind.live.direction"
                  values={{ direction: formatDirection(dirDeg), degrees: dirDeg }}
                  components={emphasis}
                />
              </Text>
            )}
          </View>
        </View>
        <CompassDial
          dirDeg={hasDirection ? dirDeg : null}
          band={isOutdated ? 'outdated' : getWindBand(speedKn)}
        />
      </View>
      {sourceSpot && (
        <Text variant="small" color="textMuted" style={tw`mt-3 border-t border-divider pt-3`}>
          {t('wind.live.source', { name: sourceSpot.name })}
        </Text>
      )}
    </Card>
  )
}
