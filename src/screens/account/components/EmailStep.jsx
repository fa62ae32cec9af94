import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, INPUT_LIMITS, selectExpiredUserId } from '../../../store'
import { Button, TextField, useFormat } from '../../../ui'
import { useOpenPublicPage } from '../useOpenPublicPage'
import { SignInStep } from './SignInStep'

const { pattern, maxLength } = INPUT_LIMITS.CodeRequestInput.email
const isValidEmail = (email) => email.length <= maxLength && new RegExp(pattern).test(email)

export function EmailStep({ initialEmail, onCodeSent }) {
  const { t } = useTranslation()
  const { language } = useFormat()
  const openPublicPage = useOpenPublicPage()
  const context = useSelector(selectExpiredUserId) ? 'expired' : undefined
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { email: initialEmail }
  })
  const [requestCode, { isLoading, error }] = api.endpoints.requestCode.useMutation()

  const handleSend = handleSubmit(async (values) => {
    if (isLoading) return
    const email = values.email.trim()
    const result = await requestCode({ codeRequestInput: { email, language } })
    if (!result.error) onCodeSent(email)
  })

  return (
    <SignInStep
      icon="sail-boat"
      title={t('account.signIn.emailTitle', { context })}
      message={t('account.signIn.emailMessage', { context })}
      error={error}
      button={{
        label: t(error ? 'common.retry' : 'account.signIn.sendCode'),
        isLoading,
        onPress: handleSend
      }}
    >
      <TextField
        control={control}
        name="email"
        label={t('account.email')}
        hint={t('account.signIn.emailHint')}
        validate={(text) => isValidEmail(text.trim()) || t('account.signIn.invalidEmail')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={handleSend}
      />
      <Button
        variant="text"
        role="link"
        label={t('account.about.privacy')}
        onPress={() => openPublicPage('privacy')}
      />
    </SignInStep>
  )
}
