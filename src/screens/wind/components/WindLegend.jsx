import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme, WIND_BAND_COLORS } from '../../../styles'
import { BAND_LIMITS_KN } from '../../../tools/wind'
import { Text, useFormat } from '../../../ui'

export function WindLegend({ style }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatSpeedValue, unitLabel } = useFormat()
  const moderate = formatSpeedValue(BAND_LIMITS_KN.moderate, 0)
  const strong = formatSpeedValue(BAND_LIMITS_KN.strong, 0)
  const veryStrong = formatSpeedValue(BAND_LIMITS_KN.veryStrong, 0)
  const labelByBand = {
    light: `< ${moderate} ${unitLabel}`,
    moderate: `${moderate}–${strong}`,
    strong: `${strong}–${veryStrong}`,
    veryStrong: `> ${veryStrong}`,
    outdated: t('time.outdated')
  }

  return (
    <View style={[tw`flex-row overflow-hidden rounded-md`, style]}>
      {Object.entries(labelByBand).map(([band, label]) => (
        <View
          key={band}
          style={[tw`grow py-0.5`, { backgroundColor: WIND_BAND_COLORS[band].fill }]}
        >
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.2}
            style={[tw`text-center font-numeric-bold`, { color: WIND_BAND_COLORS[band].text }]}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}
