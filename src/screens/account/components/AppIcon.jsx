import Svg, { G, Path, Rect } from 'react-native-svg'

import tokens from '../../../styles/tokens.json'

// The colours of assets/icon/app-logo.svg, which are the same in both themes.
const LOGO_COLORS = { mainsail: '#FFFBF2', spinnaker: '#EE6C4D', gust: '#F6B93B' }

export function AppIcon() {
  return (
    <Svg aria-hidden width={88} height={88} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={230} fill={tokens.light.primary} />
      <G transform="translate(44 -12) scale(1.02) skewX(-5)">
        <Path d="M500 168V640H232C290 470 380 300 500 168z" fill={LOGO_COLORS.mainsail} />
        <Path
          d="M548 150C730 250 816 440 790 640C720 596 630 596 548 640C610 490 610 310 548 150z"
          fill={LOGO_COLORS.spinnaker}
        />
        <Path
          d="M216 722H716a74 74 0 1 1-70 98M340 830H540"
          fill="none"
          stroke={LOGO_COLORS.gust}
          strokeWidth={60}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  )
}
