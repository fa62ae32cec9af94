import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { draftDeleted, draftSaved, INPUT_LIMITS, selectDraft } from '../../../store'
import { useTheme } from '../../../styles'
import { countCodePoints } from '../../../tools/text'
import { FieldMessage, IconButton } from '../../../ui'

const MAX_LENGTH = INPUT_LIMITS.MessageInput.text.maxLength
const COUNTER_THRESHOLD = MAX_LENGTH - 100

/** The only subscriber to the typed text, so a keystroke re-renders nothing else. */
export function ComposerInput({ draftKey, isDisabled, onSend }) {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const dispatch = useDispatch()
  const text = useSelector((state) => selectDraft(state, draftKey) ?? '')
  const length = countCodePoints(text.trim())
  const isTooLong = length > MAX_LENGTH

  function handleSend() {
    onSend(text.trim())
    dispatch(draftDeleted(draftKey))
  }

  return (
    <View testID="composer-input">
      <View style={tw`flex-row items-end gap-2`}>
        <TextInput
          multiline
          aria-label={t('messages.inputLabel')}
          placeholder={t('messages.inputPlaceholder')}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          readOnly={isDisabled}
          value={text}
          onChangeText={(values) => dispatch(draftSaved({ key: draftKey, values }))}
          style={tw.style(
            'max-h-32 min-h-12 flex-1 rounded-control bg-surface-variant px-4 py-[13px]',
            'font-body text-base text-text',
            isDisabled && 'opacity-60'
          )}
        />
        <IconButton
          icon="send"
          color="onPrimary"
          label={t('messages.send')}
          disabled={isDisabled || length === 0 || isTooLong}
          onPress={handleSend}
          style={tw`rounded-full bg-primary`}
        />
      </View>
      <FieldMessage
        error={isTooLong && t('form.tooLong', { count: MAX_LENGTH })}
        counter={length > COUNTER_THRESHOLD && `${length}/${MAX_LENGTH}`}
      />
    </View>
  )
}
