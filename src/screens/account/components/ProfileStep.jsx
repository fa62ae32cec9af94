import { useRef } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useDispatch } from 'react-redux'

import { api, signOut } from '../../../store'
import { Button } from '../../../ui'
import { NameField } from './NameField'
import { SignInStep } from './SignInStep'
import { TermsField } from './TermsField'

export function ProfileStep({ onSignOut }) {
  const { t } = useTranslation()
  const scrollViewRef = useRef(null)
  const dispatch = useDispatch()
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { displayName: '', acceptTerms: false }
  })
  const [updateMe, { isLoading, error }] = api.endpoints.updateMe.useMutation()

  // The checkbox cannot receive the focus, and on a small phone the keyboard covers it.
  function revealTerms(errors) {
    if (errors.displayName) return
    Keyboard.dismiss()
    scrollViewRef.current.scrollToEnd()
  }

  function handleSignOut() {
    onSignOut()
    dispatch(signOut())
  }

  return (
    <SignInStep
      icon="hand-wave-outline"
      title={t('account.signIn.profileTitle')}
      message={t('account.signIn.profileMessage')}
      error={error}
      scrollViewRef={scrollViewRef}
      button={{
        label: t('account.signIn.join'),
        isLoading,
        onPress: handleSubmit((profileInput) => updateMe({ profileInput }), revealTerms)
      }}
    >
      <NameField control={control} />
      <TermsField control={control} />
      <Button variant="text" label={t('account.signIn.changeEmail')} onPress={handleSignOut} />
    </SignInStep>
  )
}
