import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { getOldestIssueTime } from '../../../tools/forecast'
import { Slider, Text, useFormat } from '../../../ui'
import { DayTicks } from './DayTicks'
import { IssueTimeLabel } from './IssueTimeLabel'
import { WindLegend } from './WindLegend'

const MAX_FONT_SCALE = 1.3

/** `hours[0]` is the current hour and selects the live readings. */
export function TimePanel({ forecastQuery, hours, hourIndex, onChange }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatTime } = useFormat()
  const isForecast = hourIndex > 0
  const hasForecast = hours.length > 1
  const isLoading = !forecastQuery.data && !forecastQuery.error
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }

  const formatSelection = (index) =>
    index === 0
      ? t('wind.map.live')
      : t('wind.map.forecast', { time: formatTime(hours[index], 'EEE HH:mm') })

  return (
    <View style={tw`rounded-card border border-divider bg-surface px-3 py-3`}>
      <View style={tw`flex-row items-center justify-between gap-2 px-1`}>
        <Text variant="smallStrong" color={isForecast ? 'accent' : 'text'} {...textProps}>
          {formatSelection(hourIndex)}
        </Text>
        {isForecast ? (
          <IssueTimeLabel issuedAt={getOldestIssueTime(forecastQuery.data)} {...textProps} />
        ) : (
          <Text variant="caption" color="textMuted" style={tw`shrink`} {...textProps}>
            {t(hasForecast || isLoading ? 'wind.map.dragHint' : 'wind.map.noForecast')}
          </Text>
        )}
      </View>
      {(hasForecast || isLoading) && (
        <View style={tw`-mt-2`}>
          <DayTicks hours={hours} />
          <Slider
            testID="time-slider"
            values={[hourIndex]}
            min={0}
            max={Math.max(0, hours.length - 1)}
            labels={[t('wind.map.sliderLabel')]}
            formatValue={formatSelection}
            onChange={([index]) => onChange(index)}
          />
        </View>
      )}
      <WindLegend style={tw`mx-1 mt-3`} />
    </View>
  )
}
