import { createContext, useContext, useImperativeHandle, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures
} from 'react-native-gesture-handler'
import Svg, { Line } from 'react-native-svg'

import { projectCoordinate, unprojectPoint } from '../../src/tools/mapProjection'
import { Coastline } from './mapsCoastline'

const MIN_LONGITUDE_DELTA = 0.01
const MAX_LONGITUDE_DELTA = 3
const WHEEL_POINTS_PER_DOUBLING = 300
const DEFAULT_SIZE = { width: 390, height: 680 }

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  line: { position: 'absolute', pointerEvents: 'none' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] }
})

const ProjectionContext = createContext(null)

/** Draws the development coastline. Drag to pan; pinch or scroll to zoom. */
export function MapView({ ref, initialRegion, bottomInset, isDark, onRegionChange, children }) {
  const [size, setSize] = useState(DEFAULT_SIZE)
  const [region, setRegion] = useState(initialRegion)
  const scale = size.width / region.longitudeDelta
  const center = projectCoordinate(region, scale)

  function toScreenPoint(coordinate) {
    const { x, y } = projectCoordinate(coordinate, scale)
    return { x: x - center.x + size.width / 2, y: y - center.y + (size.height - bottomInset) / 2 }
  }

  function showRegion(nextRegion) {
    setRegion(nextRegion)
    onRegionChange(nextRegion)
  }

  function panMap({ changeX, changeY }) {
    setRegion((current) => {
      const { x, y } = projectCoordinate(current, scale)
      return { ...current, ...unprojectPoint({ x: x - changeX, y: y - changeY }, scale) }
    })
  }

  function zoomMap(factor) {
    const longitudeDelta = region.longitudeDelta / factor
    if (longitudeDelta < MIN_LONGITUDE_DELTA || longitudeDelta > MAX_LONGITUDE_DELTA) return
    showRegion({ ...region, longitudeDelta, latitudeDelta: region.latitudeDelta / factor })
  }

  useImperativeHandle(ref, () => ({ animateToRegion: showRegion }))
  const gesture = useSimultaneousGestures(
    usePanGesture({ runOnJS: true, onUpdate: panMap, onDeactivate: () => onRegionChange(region) }),
    usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => zoomMap(scaleChange) })
  )

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="map"
        style={styles.map}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        onWheel={({ deltaY }) => zoomMap(2 ** (-deltaY / WHEEL_POINTS_PER_DOUBLING))}
      >
        <Coastline scale={scale} toScreenPoint={toScreenPoint} isDark={isDark} />
        <ProjectionContext value={toScreenPoint}>{children}</ProjectionContext>
      </View>
    </GestureDetector>
  )
}

export function MapMarker({ coordinate, label, zIndex, onPress, children }) {
  const { x, y } = useContext(ProjectionContext)(coordinate)
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-hidden={!label}
      onPress={() => onPress()}
      style={[styles.marker, { left: x, top: y, zIndex }]}
    >
      {children}
    </Pressable>
  )
}

export function MapLine({ coordinates, color }) {
  const [start, end] = coordinates.map(useContext(ProjectionContext))
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.line}>
      <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={color} />
    </Svg>
  )
}
