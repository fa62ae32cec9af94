import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { SegmentedControl } from '../../../ui'
import { IconLine } from './IconLine'

export function ChoiceRow({ icon, title, ...controlProps }) {
  const { tw } = useTheme()
  return (
    <View style={tw`gap-3 border-b border-divider bg-surface p-4`}>
      <IconLine icon={icon} text={title} />
      <SegmentedControl {...controlProps} />
    </View>
  )
}
