import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { useTheme } from '../../../styles'

/** A boat under sail between two shores. */
export function WelcomeIllustration() {
  const { colors } = useTheme()
  return (
    <Svg
      aria-hidden
      width="100%"
      height={136}
      viewBox="0 0 360 136"
      preserveAspectRatio="xMidYMax slice"
    >
      <Rect width={360} height={136} fill={colors.primaryContainer} />
      <Circle cx={286} cy={40} r={16} fill={colors.onHeader} />
      <G fill={colors.primary} opacity={0.22}>
        <Path d="M0 108V62c18-10 30-14 46-4s24 6 40 20 34 22 56 30z" />
        <Path d="M360 108V56c-16 2-26 16-42 18s-26 8-40 16-28 14-46 18z" />
      </G>
      <G fill="none" stroke={colors.primary} strokeWidth={2} strokeLinecap="round" opacity={0.55}>
        <Path d="M78 34h46a7 7 0 1 0-6-11" />
        <Path d="M98 44h40" />
      </G>
      <G transform="rotate(5 180 104)">
        <Path d="M178 24v68h-42c9-26 23-50 42-68z" fill={colors.onHeader} />
        <Path d="M184 18c28 16 40 46 36 74-11-6-24-6-36 0 9-23 9-50 0-74z" fill={colors.accent} />
        <Path d="M134 97h90l-12 15h-70z" fill={colors.onPrimaryContainer} />
      </G>
      <Path
        d="M0 106q22-7 45 0t45 0 45 0 45 0 45 0 45 0 45 0 45 0v30H0z"
        fill={colors.primary}
        opacity={0.45}
      />
      <Path d="M0 116q30 8 60 0t60 0 60 0 60 0 60 0 60 0v20H0z" fill={colors.primary} />
    </Svg>
  )
}
