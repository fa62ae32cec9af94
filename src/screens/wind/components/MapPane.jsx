import { useState } from 'react'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { getStartOfHour, listForecastHours } from '../../../tools/forecast'
import { useClock } from '../../../ui'
import { TimePanel } from './TimePanel'
import { WindMap } from './WindMap'

/** The map and the panel that selects its time: now, or an hour of the forecast. */
export function MapPane({ forecastQuery }) {
  const { tw } = useTheme()
  const [size, setSize] = useState(null)
  const [panelHeight, setPanelHeight] = useState(null)
  const [selectedTime, setSelectedTime] = useState(null)
  const currentHour = useClock(getStartOfHour)

  // The first hour stands for "now", so a selection that the clock reaches returns to live data.
  const hours = listForecastHours(forecastQuery.data, currentHour)
  const hourIndex = Math.max(0, hours.indexOf(selectedTime))

  // A hidden screen measures as empty; the map keeps its previous size.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)
  const handlePanelLayout = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setPanelHeight(layout.height)

  return (
    <View testID="map-pane" style={tw`flex-1`} onLayout={handleLayout}>
      {size && panelHeight && (
        <WindMap
          width={size.width}
          height={size.height}
          bottomInset={panelHeight}
          forecastTime={hourIndex > 0 ? selectedTime : null}
        />
      )}
      <View
        testID="time-panel"
        style={tw`absolute inset-x-0 bottom-0 px-3 pb-3`}
        onLayout={handlePanelLayout}
      >
        <TimePanel
          forecastQuery={forecastQuery}
          hours={hours}
          hourIndex={hourIndex}
          onChange={(index) => setSelectedTime(hours[index])}
        />
      </View>
    </View>
  )
}
