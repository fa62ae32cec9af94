import { Line, Path } from 'react-native-svg'

import { useTheme } from '../../../styles'
import { buildAreaPath, buildCurvePath, splitAtGaps } from '../../../tools/windChart'

export const GUST_DASH_PATTERN = [3, 4]

/** The grid, mean and gust curves of `points` (`{ x, speedKn, gustKn }`), inside an Svg. */
export function WindCurves({ points, axis, width, maxStep }) {
  const { colors } = useTheme()

  function listRuns(field) {
    const getY = (speedKn) => (speedKn === null ? null : axis.getY(speedKn))
    return splitAtGaps(
      points.map((point) => ({ x: point.x, y: getY(point[field]) })),
      maxStep
    )
  }

  const meanRuns = listRuns('speedKn')
  const lineProps = { fill: 'none', strokeLinecap: 'round' }
  return (
    <>
      {axis.ticks.map(({ value, y }) => (
        <Line key={value} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
      ))}
      <Path
        d={meanRuns.map((run) => buildAreaPath(run, axis.height)).join('')}
        fill={colors.primary}
        fillOpacity={0.16}
      />
      <Path
        d={listRuns('gustKn').map(buildCurvePath).join('')}
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeDasharray={GUST_DASH_PATTERN}
        {...lineProps}
      />
      <Path
        d={meanRuns.map(buildCurvePath).join('')}
        stroke={colors.primary}
        strokeWidth={2.5}
        {...lineProps}
      />
    </>
  )
}
