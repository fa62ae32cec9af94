import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { groupPointsByDay } from '../../../tools/forecast'
import { Text, useFormat } from '../../../ui'

const MIN_LABELLED_HOUR_COUNT = 9

/** Marks each midnight under the time slider and names the days between them. */
export function DayTicks({ hours }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDate, timeZone } = useFormat()
  const points = hours.map((time) => ({ time }))
  const [, ...laterDays] = groupPointsByDay(points, timeZone)
  const toPercent = (hourCount) => `${(100 * hourCount) / (hours.length - 1)}%`
  const textProps = { variant: 'caption', color: 'textMuted', maxFontSizeMultiplier: 1.2 }

  return (
    <View aria-hidden style={tw`absolute inset-x-3 top-7 h-6`}>
      <Text style={tw`absolute -left-2 top-2`} {...textProps}>
        {t('wind.now')}
      </Text>
      {laterDays.map((day) => (
        <View
          key={day.date}
          style={[
            tw`absolute items-center pt-2`,
            { left: toPercent(day.startIndex), width: toPercent(day.points.length) }
          ]}
        >
          <View style={tw`absolute left-0 top-0 h-1.5 w-px bg-text-muted`} />
          {day.points.length >= MIN_LABELLED_HOUR_COUNT && (
            <Text {...textProps}>{formatDate(day.date, 'EEE')}</Text>
          )}
        </View>
      ))}
    </View>
  )
}
