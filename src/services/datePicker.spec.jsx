import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { DatePicker } from './datePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}))

const props = {
  value: '2027-01-16',
  minDate: '2027-01-10',
  maxDate: '2029-01-09',
  appearance: { language: 'it', isDark: true, accentColor: 'teal' },
  onSelect: jest.fn(),
  onDismiss: jest.fn()
}

beforeEach(() => jest.clearAllMocks())

describe.each([
  ['ios', () => DateTimePicker.mock.lastCall[0]],
  ['android', () => DateTimePickerAndroid.open.mock.lastCall[0]]
])('on %s', (platformName, getNativeProps) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platformName)
    render(<DatePicker {...props} />)
  })

  it("shows the calendar date in the phone's zone", () => {
    expect(getNativeProps().value).toEqual(new Date(2027, 0, 16))
  })

  it.each([0, 23])('returns the displayed date at hour %i', (hour) => {
    getNativeProps().onValueChange({}, new Date(2027, 1, 5, hour, 30))

    expect(props.onSelect).toHaveBeenCalledWith('2027-02-05')
  })
})

describe('the Android dialog', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'))

  it.each(['onDismiss', 'onError'])('closes without a date on %s', (callbackName) => {
    render(<DatePicker {...props} />)

    DateTimePickerAndroid.open.mock.lastCall[0][callbackName]()

    expect(props.onDismiss).toHaveBeenCalled()
    expect(props.onSelect).not.toHaveBeenCalled()
  })

  it('does not reopen when its parent renders again', () => {
    const { rerender } = render(<DatePicker {...props} />)

    rerender(<DatePicker {...props} onSelect={jest.fn()} />)

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })
})
