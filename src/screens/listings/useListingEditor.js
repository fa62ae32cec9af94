import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useDispatch } from 'react-redux'

import { draftDeleted, draftSaved } from '../../store'
import { useFeedback } from '../../ui'

/**
 * Stores the memoised `draft` under `draftKey`, and asks before closing, while `hasChanges` is true.
 * After a save the editor closes if `isEditing`, and is otherwise replaced by the screen
 * `getDetailRoute(listing)`, a `[name, params]` pair.
 */
export function useListingEditor({ draftKey, draft, hasChanges, isEditing, getDetailRoute }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { showMessage } = useFeedback()
  const [submission, setSubmission] = useState({})
  const [leaveAction, setLeaveAction] = useState(null)
  const isSavedRef = useRef(false)

  useEffect(() => {
    const isDraftNeeded = hasChanges && !isSavedRef.current
    dispatch(isDraftNeeded ? draftSaved({ key: draftKey, values: draft }) : draftDeleted(draftKey))
  }, [dispatch, draft, draftKey, hasChanges])

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss()
    if (isSavedRef.current) navigation.dispatch(data.action)
    else setLeaveAction(data.action)
  })

  function handleLeave(choice) {
    if (choice === 'discard') dispatch(draftDeleted(draftKey))
    navigation.dispatch(leaveAction)
  }

  function handleSaved(listing, message) {
    isSavedRef.current = true
    dispatch(draftDeleted(draftKey))
    showMessage(message)
    // The editor may have been closed while the request was pending.
    if (!navigation.isFocused()) return
    if (isEditing) navigation.goBack()
    else navigation.replace(...getDetailRoute(listing))
  }

  /** Dispatches `saveThunk`, which resolves to the saved listing or rejects with an API error. */
  async function saveListing(saveThunk, { successMessage, onError }) {
    Keyboard.dismiss()
    setSubmission({ isPending: true })
    try {
      handleSaved(await dispatch(saveThunk), successMessage)
      setSubmission({})
    } catch (error) {
      onError?.(error)
      setSubmission({ error })
    }
  }

  return {
    submission,
    saveListing,
    leaveSheetProps: {
      isVisible: leaveAction !== null,
      onSelect: handleLeave,
      onDismiss: () => setLeaveAction(null)
    }
  }
}
