import Svg, { Path } from 'react-native-svg'

/** An upward arrow in a 24 × 24 box. */
export const ARROW_PATH = 'M12 2 20 13H14.6V22H9.4V13H4Z'

/** Points towards `degrees`, clockwise from up. It rotates inside the SVG, as map markers need. */
export function DirectionArrow({ degrees, size = 16, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        testID="direction-arrow"
        d={ARROW_PATH}
        fill={color}
        transform={`rotate(${degrees} 12 12)`}
      />
    </Svg>
  )
}
