import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { useTheme } from '../../styles'
import { countCodePoints } from '../../tools/text'
import { FieldMessage } from './FieldMessage'

function validateLength(text, { minLength = 0, maxLength = Infinity }, t) {
  const length = countCodePoints(text.trim())
  if (length === 0 && minLength > 0) return t('form.required')
  if (length < minLength) return t('form.tooShort', { count: minLength })
  if (length > maxLength) return t('form.tooLong', { count: maxLength })
  return true
}

/**
 * A react-hook-form text input. `limits` is the field's entry in INPUT_LIMITS, so the server's
 * schema sets its length rules. `validate(text)` adds a rule and returns true or a message.
 */
export function TextField({
  control,
  name,
  label,
  limits = {},
  validate,
  hint,
  suffix,
  style,
  ...inputProps
}) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: {
        length: (text) => validateLength(text, limits, t),
        custom: (text) => validate?.(text) ?? true
      }
    }
  })
  const counter = limits.maxLength && `${countCodePoints(field.value.trim())}/${limits.maxLength}`

  return (
    <View style={style}>
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.invalid}
        right={suffix && <TextInput.Affix text={suffix} />}
        outlineStyle={tw`rounded-thumbnail bg-surface`}
        style={tw.style('bg-background', inputProps.multiline && 'min-h-28')}
        {...inputProps}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} counter={counter} />
    </View>
  )
}
