import { useState } from 'react'
import { Keyboard } from 'react-native'

import { OptionSheet } from '../overlays/OptionSheet'
import { PickerField } from './PickerField'

export function SelectField({ label, options, value, onChange, error, style }) {
  const [isOpen, setIsOpen] = useState(false)

  function handleOpen() {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  return (
    <>
      <PickerField
        label={label}
        text={options.find((option) => option.value === value)?.label}
        error={error}
        onPress={handleOpen}
        style={style}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  )
}
