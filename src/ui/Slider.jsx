import { useRef, useState } from 'react'
import { View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  useTapGesture,
  useCompetingGestures
} from 'react-native-gesture-handler'

import { useTheme } from '../styles'

const THUMB_SIZE = 24
const DRAG_THRESHOLD = 4
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/**
 * An integer slider with one thumb per item of `values`; two thumbs stay one step apart.
 * `labels` and `formatValue(value, index)` describe each thumb to screen readers.
 */
export function Slider({ values, min, max, onChange, labels, formatValue = String, testID }) {
  const { tw } = useTheme()
  const [trackWidth, setTrackWidth] = useState(0)
  const draggedIndexRef = useRef(0)

  const toOffset = (value) => ((value - min) / (max - min || 1)) * trackWidth
  const toValue = (x) => Math.round(min + ((x - THUMB_SIZE / 2) / trackWidth) * (max - min))

  function findNearestThumb(x) {
    const distances = values.map((value) => Math.abs(toOffset(value) + THUMB_SIZE / 2 - x))
    return distances.indexOf(Math.min(...distances))
  }

  function moveThumb(thumbIndex, requestedValue) {
    const lowest = thumbIndex > 0 ? values[thumbIndex - 1] + 1 : min
    const highest = thumbIndex < values.length - 1 ? values[thumbIndex + 1] - 1 : max
    const nextValue = Math.min(highest, Math.max(lowest, requestedValue))
    if (nextValue === values[thumbIndex]) return
    onChange(values.map((value, index) => (index === thumbIndex ? nextValue : value)))
  }

  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: ({ x }) => {
      draggedIndexRef.current = findNearestThumb(x)
    },
    onUpdate: ({ x }) => moveThumb(draggedIndexRef.current, toValue(x))
  })
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => moveThumb(findNearestThumb(x), toValue(x))
  })
  const gesture = useCompetingGestures(panGesture, tapGesture)

  const fillStart = values.length > 1 ? toOffset(values[0]) : 0
  const fillWidth = toOffset(values[values.length - 1]) - fillStart
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={testID}
        style={tw`h-12 justify-center`}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      >
        <View style={tw`mx-3 h-1 rounded-full bg-divider`}>
          <View style={[tw`h-1 rounded-full bg-primary`, { left: fillStart, width: fillWidth }]} />
        </View>
        {values.map((value, index) => (
          <View
            key={labels[index]}
            accessible
            role="slider"
            aria-label={labels[index]}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            aria-valuetext={formatValue(value, index)}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveThumb(index, value + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            style={[tw`absolute h-6 w-6 rounded-full bg-primary`, { left: toOffset(value) }]}
          />
        ))}
      </View>
    </GestureDetector>
  )
}
