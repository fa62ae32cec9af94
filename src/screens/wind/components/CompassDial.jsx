import { useTranslation } from 'react-i18next'
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg'

import { FONTS, useTheme, WIND_BAND_COLORS } from '../../../styles'
import { getDownwindDegrees } from '../../../tools/compass'
import { ARROW_PATH } from '../../../ui'

const SIZE = 108
const RADIUS = SIZE / 2
const TICK_ANGLES = Array.from({ length: 36 }, (_, index) => index * 10)
const LABEL_POSITIONS = { N: [0, -38], E: [38, 0], S: [0, 38], W: [-38, 0] }
const LABEL_FONT_SIZE = 11

/** A downwind arrow on the colour of `band`. A null `dirDeg` shows a ring instead. */
export function CompassDial({ dirDeg, band }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { fill, text } = WIND_BAND_COLORS[band]
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
      {TICK_ANGLES.map((angle) => {
        const isCardinal = angle % 90 === 0
        return (
          <Line
            key={angle}
            y1={-RADIUS}
            y2={-RADIUS + (isCardinal ? 8 : 4)}
            stroke={colors.textMuted}
            strokeOpacity={isCardinal ? 1 : 0.5}
            transform={`rotate(${angle})`}
          />
        )
      })}
      {Object.entries(LABEL_POSITIONS).map(([point, [x, y]]) => (
        <SvgText
          key={point}
          x={x}
          y={y + LABEL_FONT_SIZE / 3}
          textAnchor="middle"
          fontFamily={FONTS.bodyBold}
          fontSize={LABEL_FONT_SIZE}
          fill={colors.textMuted}
        >
          {t(`compass.${point}`)}
        </SvgText>
      ))}
      <Circle r={29} fill={fill} />
      {dirDeg === null ? (
        <Circle r={9} fill="none" stroke={text} strokeWidth={3} />
      ) : (
        <Path
          d={ARROW_PATH}
          fill={text}
          transform={`rotate(${getDownwindDegrees(dirDeg)}) scale(1.8) translate(-12 -12)`}
        />
      )}
    </Svg>
  )
}
