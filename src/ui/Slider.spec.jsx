import { fireEvent, render, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { Slider } from './Slider'

/** Adjusts one thumb of a 0–10 range slider and returns the calls of `onChange`. */
function adjustThumb(values, name, actionName) {
  const onChange = jest.fn()
  render(
    <GestureHandlerRootView>
      <Slider values={values} min={0} max={10} labels={['Lower', 'Upper']} onChange={onChange} />
    </GestureHandlerRootView>
  )
  fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
    nativeEvent: { actionName }
  })
  return onChange.mock.calls
}

it('moves only the adjusted thumb', () => {
  expect(adjustThumb([2, 8], 'Upper', 'decrement')).toEqual([[[2, 7]]])
})

it('keeps two thumbs one step apart', () => {
  expect(adjustThumb([4, 5], 'Lower', 'increment')).toEqual([])
})

it('stops at the maximum', () => {
  expect(adjustThumb([4, 10], 'Upper', 'increment')).toEqual([])
})
