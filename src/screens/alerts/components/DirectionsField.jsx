import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { useTheme } from '../../../styles'
import { toggleValue } from '../../../tools/alerts'
import { COMPASS_POINTS } from '../../../tools/compass'
import { Button, Card, Text } from '../../../ui'
import { useAlertFormat } from '../useAlertFormat'
import { CompassRose, HUB_RATIO } from './CompassRose'
import { SectorButton } from './SectorButton'

const MAX_ROSE_SIZE = 264
// The screen's and the card's padding, on both sides.
const HORIZONTAL_INSET = 66
const MAX_SUMMARY_LENGTH = 24

export function DirectionsField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDirections } = useAlertFormat()
  const { value: directions, onChange } = useController({ control, name: 'directions' }).field
  const size = Math.min(MAX_ROSE_SIZE, useWindowDimensions().width - HORIZONTAL_INSET)
  const summary = formatDirections(directions)

  return (
    <Card title={t('alerts.editor.directions')}>
      <View style={[tw`-mt-2 self-center`, { width: size, height: size }]}>
        <CompassRose size={size} directions={directions} />
        <View style={tw`absolute inset-0 items-center justify-center`}>
          <Text
            variant="number"
            maxFontSizeMultiplier={1.2}
            style={[tw`text-center text-base`, { width: size * HUB_RATIO * 0.85 }]}
          >
            {summary.length > MAX_SUMMARY_LENGTH
              ? t('alerts.editor.directionCount', { count: directions.length })
              : summary}
          </Text>
        </View>
        {COMPASS_POINTS.map((point) => (
          <SectorButton
            key={point}
            point={point}
            roseSize={size}
            isSelected={directions.includes(point)}
            onPress={() => onChange(toggleValue(COMPASS_POINTS, directions, point))}
          />
        ))}
      </View>
      {directions.length > 0 && (
        <Button
          variant="text"
          label={t('alerts.editor.clearDirections')}
          onPress={() => onChange([])}
          style={tw`absolute right-0 top-1`}
        />
      )}
    </Card>
  )
}
