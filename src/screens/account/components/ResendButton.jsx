import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { api } from '../../../store'
import { Button, useFeedback } from '../../../ui'

const RESEND_DELAY_SECONDS = 30

/** Counts against the clock, since timers stop while the user is in their mail app. */
function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now)
  const [now, setNow] = useState(startTime)
  const secondsLeft = Math.max(0, durationSeconds - Math.floor((now - startTime) / 1000))
  const isRunning = secondsLeft > 0

  useEffect(() => {
    if (!isRunning) return undefined
    const intervalId = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(intervalId)
  }, [isRunning])

  function restartCountdown() {
    const restartTime = Date.now()
    setStartTime(restartTime)
    setNow(restartTime)
  }

  return { secondsLeft, restartCountdown }
}

/** Calls `onSettled` with the request's error, or undefined once a new code is on its way. */
export function ResendButton({ email, onSettled }) {
  const { t, i18n } = useTranslation()
  const { showMessage } = useFeedback()
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS)
  const [requestCode, { isLoading }] = api.endpoints.requestCode.useMutation()

  async function handlePress() {
    const { error } = await requestCode({ codeRequestInput: { email, language: i18n.language } })
    onSettled(error)
    if (error) return
    restartCountdown()
    showMessage(t('account.signIn.resent'))
  }

  return (
    <Button
      variant="text"
      label={t(`account.signIn.${secondsLeft > 0 ? 'resendIn' : 'resend'}`, { secondsLeft })}
      disabled={secondsLeft > 0}
      isLoading={isLoading}
      onPress={handlePress}
    />
  )
}
