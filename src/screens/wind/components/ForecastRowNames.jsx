import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Text, useFormat } from '../../../ui'
import { CELL_TEXT_PROPS, ROW_HEIGHT, SPEED_ROW_HEIGHT } from './forecastTableLayout'
import { SpeedAxis } from './SpeedAxis'

/** The fixed column to the left of the forecast. */
export function ForecastRowNames({ axis, optionalRows }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { unitLabel } = useFormat()

  const renderName = (name, height = ROW_HEIGHT) => (
    <View key={name} style={[tw`items-end justify-center pr-1.5`, { height }]}>
      <Text variant="caption" color="textMuted" style={tw`font-numeric`} {...CELL_TEXT_PROPS}>
        {name}
      </Text>
    </View>
  )

  return (
    <View aria-hidden style={tw`w-13`}>
      <SpeedAxis axis={axis} />
      {renderName(t('wind.forecast.hour'))}
      <View style={{ height: ROW_HEIGHT }} />
      {renderName(unitLabel, SPEED_ROW_HEIGHT)}
      {renderName(t('wind.forecast.gust'))}
      {optionalRows.map((row) => renderName(t(row.nameKey)))}
    </View>
  )
}
