import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { draftDeleted } from '../../store'
import { useFeedback, useMemberGate } from '../../ui'

/** Sends an owner's requests about the listing `listingId`, and reports each result. */
export function useOwnerRequests({ listingId, draftKey, isDetailScreen }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { askConfirmation, showError, showMessage } = useFeedback()
  const { runAsMember } = useMemberGate()
  const [pendingListingId, setPendingListingId] = useState(null)

  /** Resolves to true when the request succeeds. `onUndo` adds an action to `successMessage`. */
  async function sendRequest(endpoint, args, successMessage, onUndo) {
    setPendingListingId(listingId)
    const { error } = await dispatch(endpoint.initiate(args, { track: false }))
    setPendingListingId(null)
    const undoAction = onUndo && { label: t('common.undo'), onPress: () => runAsMember(onUndo) }
    if (error) showError(error)
    else showMessage(successMessage, undoAction)
    return !error
  }

  async function confirmAndDelete(endpoint, args, { successMessage, ...dialogProps }) {
    const isConfirmed = await askConfirmation({
      ...dialogProps,
      confirmLabel: t('common.delete'),
      isDestructive: true
    })
    if (!isConfirmed || !(await sendRequest(endpoint, args, successMessage))) return
    dispatch(draftDeleted(draftKey))
    // The screen may have been closed while the request was pending.
    if (isDetailScreen && navigation.isFocused()) navigation.goBack()
  }

  // A recycled list row may show another listing before the request ends.
  return { sendRequest, confirmAndDelete, isPending: pendingListingId === listingId }
}
