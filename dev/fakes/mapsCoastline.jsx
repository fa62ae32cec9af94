import { StyleSheet } from 'react-native'
import Svg, { G, Path, Rect } from 'react-native-svg'

import { projectCoordinate } from '../../src/tools/mapProjection'
import coastline from './coastline.json'

const PALETTES = {
  light: { sea: '#BFE0EA', land: '#F3EFE4', shore: '#93BECC' },
  dark: { sea: '#0B2F3F', land: '#1D2A2F', shore: '#37596A' }
}
// SVG uses single precision, so the path is drawn near the origin and at a large scale.
const PATH_SCALE = 1000
const PATH_ORIGIN = { latitude: 38, longitude: 15.5 }

function buildRingPath(ring) {
  const origin = projectCoordinate(PATH_ORIGIN, PATH_SCALE)
  const points = ring.map(([longitude, latitude]) => {
    const { x, y } = projectCoordinate({ latitude, longitude }, PATH_SCALE)
    return `${(x - origin.x).toFixed(2)} ${(y - origin.y).toFixed(2)}`
  })
  return `M${points.join('L')}Z`
}

const LAND_PATH = coastline.features
  .map((feature) => buildRingPath(feature.geometry.coordinates[0]))
  .join('')

export function Coastline({ scale, toScreenPoint, isDark }) {
  const palette = PALETTES[isDark ? 'dark' : 'light']
  const origin = toScreenPoint(PATH_ORIGIN)
  const zoom = scale / PATH_SCALE
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Rect width="100%" height="100%" fill={palette.sea} />
      <G transform={`translate(${origin.x} ${origin.y}) scale(${zoom})`}>
        <Path
          d={LAND_PATH}
          fill={palette.land}
          stroke={palette.shore}
          strokeWidth={1 / zoom}
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  )
}
