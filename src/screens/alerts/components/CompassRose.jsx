import Svg, { Path } from 'react-native-svg'

import { useTheme } from '../../../styles'
import { COMPASS_POINTS, getPointDegrees } from '../../../tools/compass'

/** The diameter of the empty centre, relative to that of the rose. */
export const HUB_RATIO = 0.46

const RADIUS = 100
const HALF_SECTOR_RADIANS = Math.PI / COMPASS_POINTS.length

function buildNorthSectorPath() {
  const hubRadius = RADIUS * HUB_RATIO
  const formatCorner = (radius, side) =>
    `${side * radius * Math.sin(HALF_SECTOR_RADIANS)} ${-radius * Math.cos(HALF_SECTOR_RADIANS)}`
  return [
    `M ${formatCorner(RADIUS, -1)}`,
    `A ${RADIUS} ${RADIUS} 0 0 1 ${formatCorner(RADIUS, 1)}`,
    `L ${formatCorner(hubRadius, 1)}`,
    `A ${hubRadius} ${hubRadius} 0 0 0 ${formatCorner(hubRadius, -1)} Z`
  ].join(' ')
}

const SECTOR_PATH = buildNorthSectorPath()

/** A decorative ring of 16 sectors, with those of `directions` filled. */
export function CompassRose({ size, directions, style }) {
  const { colors } = useTheme()
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      style={style}
      viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
    >
      {COMPASS_POINTS.map((point) => (
        <Path
          key={point}
          d={SECTOR_PATH}
          transform={`rotate(${getPointDegrees(point)})`}
          fill={colors[directions.includes(point) ? 'primary' : 'surfaceVariant']}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  )
}
