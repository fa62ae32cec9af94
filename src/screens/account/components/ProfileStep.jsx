import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { api, signOut } from '../../../store'
import { Button, Notice, useFormat } from '../../../ui'
import { NameField } from './NameField'
import { SignInStep } from './SignInStep'
import { TermsField } from './TermsField'

export function ProfileStep({ onSignOut }) {
  const { t } = useTranslation()
  const { formatError } = useFormat()
  const dispatch = useDispatch()
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { displayName: '', acceptTerms: false }
  })
  const [updateMe, { isLoading, error }] = api.endpoints.updateMe.useMutation()

  function handleSignOut() {
    onSignOut()
    dispatch(signOut())
  }

  return (
    <SignInStep
      icon="hand-wave-outline"
      title={t('account.signIn.profileTitle')}
      message={t('account.signIn.profileMessage')}
      button={{
        label: t('account.signIn.join'),
        isLoading,
        onPress: handleSubmit((profileInput) => updateMe({ profileInput }))
      }}
    >
      <NameField control={control} />
      <TermsField control={control} />
      {error && <Notice tone="error" message={formatError(error)} />}
      <Button variant="text" label={t('account.signIn.changeEmail')} onPress={handleSignOut} />
    </SignInStep>
  )
}
