import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { createRegion, fitRegion } from '../../../tools/mapProjection'

export const MAP_PADDING = 20
const ANIMATION_DURATION_MS = 350
// Native maps report a slightly different span after every pan.
const SCALE_TOLERANCE = 0.005
const OVERVIEW_TOLERANCE = 0.05

const areClose = (first, second, tolerance) => Math.abs(first / second - 1) < tolerance

/** Tracks the map's `scale`. The map opens on all `sites`, and refits them until the user zooms. */
export function useMapCamera(sites, viewport) {
  const mapRef = useRef(null)
  const isMotionReduced = useReducedMotion()
  const overviewRegion = useMemo(() => fitRegion(sites, viewport, MAP_PADDING), [sites, viewport])
  const overviewScale = viewport.width / overviewRegion.longitudeDelta
  const [scale, setScale] = useState(overviewScale)
  const isZoomedRef = useRef(false)

  const showRegion = useCallback(
    (region) =>
      mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : ANIMATION_DURATION_MS),
    [isMotionReduced]
  )

  useEffect(() => {
    if (!isZoomedRef.current) showRegion(overviewRegion)
  }, [overviewRegion, showRegion])

  function handleRegionChange(region) {
    const nextScale = viewport.width / region.longitudeDelta
    isZoomedRef.current = !areClose(nextScale, overviewScale, OVERVIEW_TOLERANCE)
    setScale((current) => (areClose(nextScale, current, SCALE_TOLERANCE) ? current : nextScale))
  }

  return {
    mapRef,
    overviewRegion,
    overviewScale,
    scale,
    handleRegionChange,
    handleReady: () => mapRef.current.animateToRegion(overviewRegion, 0),
    showOverview: () => showRegion(overviewRegion),
    showCoordinate: (center, nextScale) => showRegion(createRegion(center, nextScale, viewport)),
    isZoomed: !areClose(scale, overviewScale, OVERVIEW_TOLERANCE)
  }
}
