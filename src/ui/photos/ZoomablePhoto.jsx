import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Image, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture
} from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useTheme } from '../../styles'
import { Text } from '../Text'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
const MAX_TAP_DISTANCE = 16

/** Limits `offset` so that a page of `length`, magnified by `scale`, keeps covering the view. */
function clampOffset(offset, length, scale) {
  'worklet'
  const maxOffset = (length * (scale - 1)) / 2
  return clamp(offset, -maxOffset, maxOffset)
}

/** Returns the offset that keeps the point at `focus` in place when the scale grows by `ratio`. */
function getZoomOffset(offset, focus, length, ratio) {
  'worklet'
  const focusFromCenter = focus - length / 2
  return focusFromCenter - (focusFromCenter - offset) * ratio
}

/** Pans only while `isZoomed`, so that a swipe otherwise reaches the pager. */
export function ZoomablePhoto({ url, label, size: { width, height }, isZoomed, onZoomChange }) {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const [loadStatus, setLoadStatus] = useState('loading')
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)

  useEffect(() => {
    if (isZoomed) return
    scale.set(withTiming(1))
    offsetX.set(withTiming(0))
    offsetY.set(withTiming(0))
  }, [isZoomed, scale, offsetX, offsetY])

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet'
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE)
      const ratio = nextScale / scale.get()
      offsetX.set(clampOffset(getZoomOffset(offsetX.get(), focalX, width, ratio), width, nextScale))
      offsetY.set(
        clampOffset(getZoomOffset(offsetY.get(), focalY, height, ratio), height, nextScale)
      )
      scale.set(nextScale)
    },
    onDeactivate: () => {
      'worklet'
      scheduleOnRN(onZoomChange, scale.get() > 1)
    }
  })
  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet'
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()))
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()))
    }
  })
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet'
      if (!isZoomed) {
        scale.set(withTiming(DOUBLE_TAP_SCALE))
        offsetX.set(withTiming(getZoomOffset(0, x, width, DOUBLE_TAP_SCALE)))
        offsetY.set(withTiming(getZoomOffset(0, y, height, DOUBLE_TAP_SCALE)))
      }
      scheduleOnRN(onZoomChange, !isZoomed)
    }
  })
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture)

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() }
    ]
  }))

  return (
    <GestureDetector gesture={gesture}>
      <View style={tw`flex-1 items-center justify-center overflow-hidden px-8`}>
        {loadStatus === 'loading' && <ActivityIndicator color={colors.primary} />}
        {loadStatus === 'failed' && <Text style={tw`text-center`}>{t('photos.loadFailed')}</Text>}
        <Animated.View testID="zoomable-photo" style={[tw`absolute inset-0`, zoomStyle]}>
          <Image
            source={{ uri: url }}
            accessible
            aria-label={label}
            resizeMode="contain"
            onLoad={() => setLoadStatus('loaded')}
            onError={() => setLoadStatus('failed')}
            style={tw`flex-1`}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
