import { fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { MapMarker, MapView } from './maps'

const mockRedraw = jest.fn()

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react')
  const { View } = require('react-native')
  function Marker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ redraw: mockRedraw }))
    return <View testID="native-marker" {...props} />
  }
  const NativeMapView = (props) => <View testID="native-map" {...props} />
  return { __esModule: true, default: NativeMapView, Marker }
})

const REGION = { latitude: 38, longitude: 15, latitudeDelta: 0.4, longitudeDelta: 0.4 }

const createMarker = (speed) => (
  <MapMarker coordinate={REGION} label="Beach" onPress={jest.fn()}>
    <Text>{speed}</Text>
  </MapMarker>
)

it('keeps north up, so arrows stay true', () => {
  render(<MapView initialRegion={REGION} bottomInset={0} />)

  expect(screen.getByTestId('native-map').props).toMatchObject({
    rotateEnabled: false,
    pitchEnabled: false
  })
})

it('reports the region when a gesture ends', () => {
  const onRegionChange = jest.fn()
  render(<MapView initialRegion={REGION} bottomInset={0} onRegionChange={onRegionChange} />)

  fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', REGION, { isGesture: true })

  expect(onRegionChange).toHaveBeenCalledWith(REGION)
})

it('reports that the native map is ready', () => {
  const onReady = jest.fn()
  render(<MapView initialRegion={REGION} bottomInset={0} onReady={onReady} />)

  fireEvent(screen.getByTestId('native-map'), 'mapReady')

  expect(onReady).toHaveBeenCalledTimes(1)
})

it('redraws the marker bitmap when its content changes', () => {
  render(createMarker(12))
  mockRedraw.mockClear()

  screen.rerender(createMarker(18))

  expect(mockRedraw).toHaveBeenCalledTimes(1)
})
