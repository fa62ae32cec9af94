import { createContext, useContext, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { selectIsMember, selectIsOnline, signInRequested } from '../store'
import { useFeedback } from './overlays/FeedbackProvider'

const MemberGateContext = createContext(null)

/**
 * Every write starts with `runAsMember(action, onCancel)`. A member's action runs at once.
 * A visitor's action waits for the sign-in screen, which collects it with `takePendingAction()`.
 * The optional `onCancel` is called instead when the phone is offline or sign-in is abandoned.
 */
export const useMemberGate = () => useContext(MemberGateContext)

export function MemberGate({ children }) {
  const { t } = useTranslation()
  const store = useStore()
  const { showMessage } = useFeedback()
  const pendingRef = useRef({})

  const gate = useMemo(() => {
    function takePending() {
      const pending = pendingRef.current
      pendingRef.current = {}
      return pending
    }

    return {
      runAsMember(action, onCancel) {
        if (!selectIsOnline(store.getState())) {
          showMessage(t('states.actionOffline'))
          return onCancel?.()
        }
        if (selectIsMember(store.getState())) return action?.()
        pendingRef.current = { action, onCancel }
        store.dispatch(signInRequested())
        return undefined
      },
      takePendingAction: () => takePending().action,
      cancelPendingAction: () => takePending().onCancel?.()
    }
  }, [store, showMessage, t])

  return <MemberGateContext value={gate}>{children}</MemberGateContext>
}
