import { Children } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { useTheme } from '../../../styles'

// The narrowest window, at the default font size, in which two columns of events fit.
const MIN_TWO_COLUMN_WIDTH = 355

export function EventColumns({ children }) {
  const { tw } = useTheme()
  const { width, fontScale } = useWindowDimensions()
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH
  return (
    <View style={tw.style('gap-3', hasTwoColumns && 'flex-row')}>
      {Children.map(children, (column) => (
        <View style={hasTwoColumns && tw`flex-1`}>{column}</View>
      ))}
    </View>
  )
}
