import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectExpiredUserId, selectIsMember, selectUser, selectUserId } from '../../store'
import { useMemberGate } from '../../ui'
import { CodeStep } from './components/CodeStep'
import { EmailStep } from './components/EmailStep'
import { ProfileStep } from './components/ProfileStep'

/** Closes the screen and resumes the visitor's action once they are a member. */
function useResumeAfterSignIn() {
  const navigation = useNavigation()
  const isMember = useSelector(selectIsMember)
  const userId = useSelector(selectUserId)
  const expiredUserId = useSelector(selectExpiredUserId)
  const { takePendingAction, cancelPendingAction } = useMemberGate()

  const resumeAction = useEffectEvent(() => {
    if (expiredUserId !== null && expiredUserId !== userId) {
      // The screens underneath hold the previous member's forms and conversations.
      navigation.popToTop()
      return
    }
    const action = takePendingAction()
    navigation.goBack()
    action?.()
  })

  useEffect(() => {
    if (isMember) resumeAction()
  }, [isMember])

  useEffect(
    () => navigation.addListener('beforeRemove', cancelPendingAction),
    [navigation, cancelPendingAction]
  )
}

export function SignInScreen() {
  const user = useSelector(selectUser)
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)
  useResumeAfterSignIn()

  function handleCodeSent(sentEmail) {
    setEmail(sentEmail)
    setIsCodeSent(true)
  }

  if (user && !user.isProfileComplete) return <ProfileStep onSignOut={() => setIsCodeSent(false)} />
  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
}
