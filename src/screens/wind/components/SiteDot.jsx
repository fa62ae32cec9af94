import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useServices } from '../../../services'
import { useTheme } from '../../../styles'
import { DOT_SIZE } from '../../../tools/markerLayout'

/** A site's true position, tied to its marker by a line. Without `placement` it stands alone. */
export function SiteDot({ site, placement, onPress }) {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const { MapLine, MapMarker } = useServices().maps
  const coordinate = { latitude: site.latitude, longitude: site.longitude }
  return (
    <>
      {placement && (
        <MapLine coordinates={[coordinate, placement.pillCoordinate]} color={colors.textMuted} />
      )}
      <MapMarker
        coordinate={coordinate}
        label={placement ? undefined : t('wind.map.zoomTo', { name: site.name })}
        zIndex={1}
        onPress={onPress}
      >
        <View style={placement ? null : tw`p-3`}>
          <View
            style={[
              tw`rounded-full border-2 border-surface bg-primary`,
              { width: DOT_SIZE, height: DOT_SIZE }
            ]}
          />
        </View>
      </MapMarker>
    </>
  )
}
