import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { api, startSession } from '../../../store'
import { Button } from '../../../ui'
import { CODE_LENGTH, CodeInput } from './CodeInput'
import { ResendButton } from './ResendButton'
import { SignInStep } from './SignInStep'

export function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [code, setCode] = useState('')
  const [error, setError] = useState(null)
  const [isVerifying, setIsVerifying] = useState(false)
  const [verifyCode] = api.endpoints.verifyCode.useMutation()

  async function submitCode(fullCode) {
    setError(null)
    setIsVerifying(true)
    try {
      const session = await verifyCode({ verificationInput: { email, code: fullCode } }).unwrap()
      await dispatch(startSession(session))
    } catch (failure) {
      // A refused code is cleared. After a network failure it stays, ready for a retry.
      if (failure.status === 422) setCode('')
      setError(failure)
      setIsVerifying(false)
    }
  }

  function handleChange(newCode) {
    if (isVerifying || newCode === code) return
    setCode(newCode)
    if (newCode.length === CODE_LENGTH) submitCode(newCode)
  }

  function handleResend(resendError) {
    setCode('')
    setError(resendError)
  }

  return (
    <SignInStep
      icon="email-fast-outline"
      title={t('account.signIn.codeTitle')}
      message={t('account.signIn.codeMessage', { email })}
      error={error}
      button={{
        label: t('account.signIn.continue'),
        isLoading: isVerifying,
        disabled: code.length < CODE_LENGTH,
        onPress: () => submitCode(code)
      }}
    >
      <CodeInput
        value={code}
        isInvalid={error?.status === 422 && code === ''}
        onChange={handleChange}
      />
      <View>
        <ResendButton email={email} onSettled={handleResend} />
        <Button variant="text" label={t('account.signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </SignInStep>
  )
}
