import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useOpenThreadMutation } from '../../store'
import { SubmitButton, useFeedback } from '../../ui'

/** Opens the conversation with the author of an ad or a crew post. */
export function ContactButton({ subjectType, subjectId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showError } = useFeedback()
  const [openThread, { isLoading }] = useOpenThreadMutation()

  async function handlePress() {
    const { data: thread, error } = await openThread({ threadInput: { subjectType, subjectId } })
    // The screen may have been closed while the request was pending.
    if (!navigation.isFocused()) return
    if (error) showError(error)
    else navigation.navigate('Conversation', { threadId: thread.id }, { pop: true })
  }

  return (
    <SubmitButton
      icon="message-text-outline"
      label={t('messages.contact')}
      isLoading={isLoading}
      onPress={handlePress}
    />
  )
}
