import { useNavigation } from '@react-navigation/native'
import { Fragment, memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useServices } from '../../../services'
import { useTheme } from '../../../styles'
import { toCalendarDate } from '../../../tools/dates'
import { useFormat } from '../../../ui'
import { LocateButton } from './LocateButton'
import { MapButton } from './MapButton'
import { placeMarkers } from './markerPlacements'
import { SiteDot } from './SiteDot'
import { MAP_PADDING, useMapCamera } from './useMapCamera'
import { useMapSites } from './useMapSites'
import { WindMarker } from './WindMarker'

const ZOOM_IN_FACTOR = 2.5

/** Lays out the markers. Each one selects its own wind, so a new reading leaves the map alone. */
export const WindMap = memo(function WindMap({ width, height, bottomInset, forecastTime }) {
  const { t } = useTranslation()
  const { tw, isDark } = useTheme()
  const { timeZone } = useFormat()
  const navigation = useNavigation()
  const { MapView } = useServices().maps
  const sites = useMapSites()
  const viewport = useMemo(
    () => ({ width, height: Math.max(height - bottomInset, height / 2) }),
    [width, height, bottomInset]
  )
  const camera = useMapCamera(sites, viewport)
  const placements = useMemo(
    () => placeMarkers(sites, camera.scale, viewport, MAP_PADDING),
    [sites, camera.scale, viewport]
  )

  const date = forecastTime === null ? undefined : toCalendarDate(forecastTime, timeZone)

  function renderSite(site, index) {
    const placement = placements[index]
    const openSpot = () => navigation.navigate('Spot', { spotId: site.id, date })
    const zoomIn = () => camera.showCoordinate(site, camera.scale * ZOOM_IN_FACTOR)
    return (
      <Fragment key={site.id}>
        <SiteDot site={site} placement={placement} onPress={placement ? openSpot : zoomIn} />
        {placement && (
          <WindMarker
            site={site}
            placement={placement}
            forecastTime={forecastTime}
            onPress={openSpot}
          />
        )}
      </Fragment>
    )
  }

  const handleLocate = (coordinate) =>
    camera.showCoordinate(coordinate, Math.max(camera.scale, camera.overviewScale * ZOOM_IN_FACTOR))

  return (
    <>
      <MapView
        ref={camera.mapRef}
        initialRegion={camera.overviewRegion}
        bottomInset={bottomInset}
        isDark={isDark}
        onReady={camera.handleReady}
        onRegionChange={camera.handleRegionChange}
      >
        {sites.map(renderSite)}
      </MapView>
      <View style={[tw`absolute right-3 gap-2 pb-3`, { bottom: bottomInset }]}>
        {camera.isZoomed && (
          <MapButton
            icon="arrow-expand-all"
            label={t('wind.map.showAll')}
            onPress={camera.showOverview}
          />
        )}
        <LocateButton onLocate={handleLocate} />
      </View>
    </>
  )
})
