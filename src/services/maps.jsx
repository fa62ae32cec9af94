import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import NativeMapView, { Marker, Polyline } from 'react-native-maps'

const CENTER_ANCHOR = { x: 0.5, y: 0.5 }
const GOOGLE_MAP_STYLE = ['poi', 'transit', 'road'].map((featureType) => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }]
}))

/**
 * A north-up map that fills its parent. `ref` offers `animateToRegion(region, durationMs)`.
 * Regions and the provider's logo stay above `bottomInset`, except `initialRegion` on Android:
 * Google Maps fits it before the padding applies, so show the region again in `onReady`.
 */
export function MapView({
  ref,
  initialRegion,
  bottomInset,
  isDark,
  onReady,
  onRegionChange,
  children
}) {
  const appearance = isDark ? 'dark' : 'light'
  return (
    <NativeMapView
      // Google Maps reads the appearance only when it creates the view.
      key={appearance}
      ref={ref}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      userInterfaceStyle={appearance}
      customMapStyle={GOOGLE_MAP_STYLE}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => onReady()}
      onRegionChangeComplete={(region) => onRegionChange(region)}
    >
      {children}
    </NativeMapView>
  )
}

/** Centres `children` on `coordinate`. Without `label`, screen readers skip the marker. */
export function MapMarker({ coordinate, label, zIndex, onPress, children }) {
  const markerRef = useRef(null)
  // Android shows a bitmap of the children. Tracking them would redraw it continuously.
  const redrawMarker = () => markerRef.current?.redraw()
  useEffect(redrawMarker, [children])

  return (
    <Marker
      ref={markerRef}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      accessible={Boolean(label)}
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={() => onPress()}
    >
      <View collapsable={false} onLayout={redrawMarker}>
        {children}
      </View>
    </Marker>
  )
}

export function MapLine({ coordinates, color }) {
  return <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={1} />
}
