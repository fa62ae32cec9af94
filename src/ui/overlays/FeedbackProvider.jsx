import { nanoid } from '@reduxjs/toolkit'
import { createContext, useContext, useMemo, useState } from 'react'
import { Keyboard } from 'react-native'
import { Portal, Snackbar } from 'react-native-paper'

import { useTheme } from '../../styles'
import { useFormat } from '../hooks/useFormat'
import { ConfirmDialog } from './ConfirmDialog'

const MESSAGE_DURATION_MS = 5000

const FeedbackContext = createContext(null)

/**
 * Returns:
 * - `showMessage(text, action)`: a snackbar, with an optional `{ label, onPress }` action
 * - `showError(error)`: a snackbar with the translation of an RTK Query error
 * - `askConfirmation({ title, message, confirmLabel, isDestructive })`: resolves to a boolean
 */
export const useFeedback = () => useContext(FeedbackContext)

export function FeedbackProvider({ children }) {
  const { tw } = useTheme()
  const { formatError } = useFormat()
  const [message, setMessage] = useState(null)
  const [confirmation, setConfirmation] = useState(null)

  const feedback = useMemo(() => {
    const showMessage = (text, action) => setMessage({ id: nanoid(), text, action })
    return {
      showMessage,
      showError: (error) => showMessage(formatError(error)),
      askConfirmation(dialogProps) {
        Keyboard.dismiss()
        return new Promise((resolve) => setConfirmation({ dialogProps, resolve }))
      }
    }
  }, [formatError])

  function handleAnswer(isConfirmed) {
    setConfirmation(null)
    confirmation.resolve(isConfirmed)
  }

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>
        {children}
        {confirmation && <ConfirmDialog {...confirmation.dialogProps} onAnswer={handleAnswer} />}
        {message && (
          <Snackbar
            key={message.id}
            visible
            action={message.action}
            duration={MESSAGE_DURATION_MS}
            onDismiss={() => setMessage(null)}
            wrapperStyle={tw`bottom-20`}
            style={tw`rounded-thumbnail`}
          >
            {message.text}
          </Snackbar>
        )}
      </Portal.Host>
    </FeedbackContext>
  )
}
