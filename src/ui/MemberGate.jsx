import { createContext, useContext, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { selectIsMember, selectIsOnline, signInRequested } from '../store'
import { useFeedback } from './overlays/FeedbackProvider'

const MemberGateContext = createContext(null)

/**
 * Every write in the app starts with `runAsMember(action)`. A member's action runs at once.
 * A visitor's action waits for the sign-in screen, which collects it with `takePendingAction()`.
 */
export const useMemberGate = () => useContext(MemberGateContext)

export function MemberGate({ children }) {
  const { t } = useTranslation()
  const store = useStore()
  const { showMessage } = useFeedback()
  const pendingActionRef = useRef(undefined)

  const gate = useMemo(
    () => ({
      runAsMember(action) {
        if (!selectIsOnline(store.getState())) return showMessage(t('states.actionOffline'))
        if (selectIsMember(store.getState())) return action?.()
        pendingActionRef.current = action
        store.dispatch(signInRequested())
        return undefined
      },
      takePendingAction() {
        const action = pendingActionRef.current
        pendingActionRef.current = undefined
        return action
      }
    }),
    [store, showMessage, t]
  )

  return <MemberGateContext value={gate}>{children}</MemberGateContext>
}
