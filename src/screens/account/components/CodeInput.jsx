import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { INPUT_LIMITS } from '../../../store'
import { useTheme } from '../../../styles'
import { Text } from '../../../ui'

export const CODE_LENGTH = INPUT_LIMITS.VerificationInput.code.maxLength

// iOS sends no touches to a view below an opacity of 0.01, and pasting needs a long press.
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: 'transparent' }

const extractCode = (text) => text.replace(/\D/g, '').slice(0, CODE_LENGTH)

/** One box per digit, under a single input, so that autofill and paste fill them all. */
export function CodeInput({ value, isInvalid, onChange }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View>
      <View aria-hidden style={tw`flex-row justify-center gap-2`}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={tw.style(
              'h-15 max-w-13 flex-1 items-center justify-center rounded-thumbnail bg-surface',
              index === value.length ? 'border-2 border-primary' : 'border border-text-muted',
              isInvalid && 'border-error'
            )}
          >
            <Text variant="numberLarge" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.signIn.codeLabel')}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[tw`absolute inset-0`, INVISIBLE_INPUT_STYLE]}
      />
    </View>
  )
}
