import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { INPUT_LIMITS } from '../../../store'
import { useTheme } from '../../../styles'
import { Card, IconButton, Slider, Text, useFormat } from '../../../ui'

const { minimum, maximum } = INPUT_LIMITS.ConditionReportInput.speedKn

/** Whole knots, shown in the member's unit. */
export function SpeedField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatSpeed } = useFormat()
  const { value: speedKn, onChange } = useController({ control, name: 'speedKn' }).field

  return (
    <Card
      title={t('conditions.speed')}
      accessory={<Text variant="numberLarge">{formatSpeed(speedKn)}</Text>}
      style={tw`pb-1 pt-3`}
    >
      <View style={tw`-mx-3 -mt-2 flex-row items-center`}>
        <IconButton
          icon="minus"
          color="primary"
          label={t('conditions.decreaseSpeed')}
          disabled={speedKn === minimum}
          onPress={() => onChange(speedKn - 1)}
        />
        <View style={tw`flex-1`}>
          <Slider
            min={minimum}
            max={maximum}
            values={[speedKn]}
            labels={[t('conditions.speed')]}
            formatValue={(value) => formatSpeed(value)}
            onChange={([value]) => onChange(value)}
          />
        </View>
        <IconButton
          icon="plus"
          color="primary"
          label={t('conditions.increaseSpeed')}
          disabled={speedKn === maximum}
          onPress={() => onChange(speedKn + 1)}
        />
      </View>
    </Card>
  )
}
