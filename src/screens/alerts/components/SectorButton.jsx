import { useTranslation } from 'react-i18next'

import { useTheme } from '../../../styles'
import { COMPASS_POINTS, getPointDegrees } from '../../../tools/compass'
import { Text, Touchable } from '../../../ui'
import { HUB_RATIO } from './CompassRose'

/** The label and touch target of one sector, rotated into position over a CompassRose. */
export function SectorButton({ point, roseSize, isSelected, ...touchableProps }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const degrees = getPointDegrees(point)
  const radius = roseSize / 2
  const height = radius * (1 - HUB_RATIO)
  const centerRadius = radius - height / 2
  const width = (2 * Math.PI * centerRadius) / COMPASS_POINTS.length
  const position = {
    width,
    height,
    left: radius - width / 2,
    top: radius - height / 2,
    transform: [{ rotate: `${degrees}deg` }, { translateY: -centerRadius }]
  }

  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={t(`alerts.pointNames.${point}`)}
      style={[tw`absolute items-center pt-4`, position]}
      {...touchableProps}
    >
      <Text
        variant="number"
        color={isSelected ? 'onPrimary' : 'textMuted'}
        maxFontSizeMultiplier={1.1}
        style={[tw`text-xs`, { transform: [{ rotate: `${-degrees}deg` }] }]}
      >
        {t(`compass.${point}`)}
      </Text>
    </Touchable>
  )
}
