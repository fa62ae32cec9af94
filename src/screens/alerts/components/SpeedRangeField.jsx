import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { INPUT_LIMITS } from '../../../store'
import { useTheme } from '../../../styles'
import { Card, Slider, Text } from '../../../ui'
import { useAlertFormat } from '../useAlertFormat'

const { minimum: LOWEST_KN, maximum: HIGHEST_KN } = INPUT_LIMITS.WindAlertInput.minKn
// The slider's last step stands for a null maxKn.
const NO_MAXIMUM = HIGHEST_KN + 1

export function SpeedRangeField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatSpeedRange, formatThreshold } = useAlertFormat()
  const minField = useController({ control, name: 'minKn' }).field
  const maxField = useController({ control, name: 'maxKn' }).field
  const noMaximumLabel = t('alerts.editor.noMaximum')

  function handleChange([minKn, maxKn]) {
    minField.onChange(minKn)
    maxField.onChange(maxKn === NO_MAXIMUM ? null : maxKn)
  }

  const rangeText = formatSpeedRange({ minKn: minField.value, maxKn: maxField.value })
  return (
    <Card
      title={t('alerts.editor.speed')}
      accessory={<Text variant="number">{rangeText}</Text>}
      style={tw`pb-3`}
    >
      <View style={tw`-mb-2 -mt-3`}>
        <Slider
          testID="speed-range"
          min={LOWEST_KN}
          max={NO_MAXIMUM}
          values={[minField.value, Math.min(maxField.value ?? NO_MAXIMUM, NO_MAXIMUM)]}
          labels={[t('alerts.editor.minimumSpeed'), t('alerts.editor.maximumSpeed')]}
          formatValue={(value) => (value === NO_MAXIMUM ? noMaximumLabel : formatThreshold(value))}
          onChange={handleChange}
        />
      </View>
      <View aria-hidden style={tw`flex-row justify-between`}>
        <Text variant="caption" color="textMuted">
          {formatThreshold(LOWEST_KN)}
        </Text>
        <Text variant="caption" color="textMuted">
          {noMaximumLabel}
        </Text>
      </View>
    </Card>
  )
}
