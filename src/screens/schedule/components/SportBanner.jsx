import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { useTheme } from '../../../styles'
import { Icon } from '../../../ui'
import { ICON_BY_SPORT } from '../sports'

const COAST_PATH = 'M0 104 46 78 84 92 132 70 196 108 270 104 322 84 358 94 390 80V150H0Z'
const FAR_WAVE_PATH = 'M0 112Q32 102 65 112T130 112T195 112T260 112T325 112T390 112V150H0Z'
const NEAR_WAVE_PATH = 'M0 134Q49 144 98 134T195 134T292 134T390 134V151H0Z'

/** A decorative seascape with the icon of `sport`. */
export function SportBanner({ sport }) {
  const { tw, colors } = useTheme()
  return (
    <View aria-hidden style={tw`h-38 bg-primary-container`}>
      <Svg width="100%" height="100%" viewBox="0 0 390 150" preserveAspectRatio="xMidYMax slice">
        <Circle cx={306} cy={50} r={22} fill={colors.accent} opacity={0.75} />
        <Path d={COAST_PATH} fill={colors.primary} opacity={0.14} />
        <Path d={FAR_WAVE_PATH} fill={colors.primary} opacity={0.35} />
        <Path d={NEAR_WAVE_PATH} fill={colors.background} />
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center pb-2`}>
        <Icon name={ICON_BY_SPORT[sport]} size={88} color="primary" />
      </View>
    </View>
  )
}
