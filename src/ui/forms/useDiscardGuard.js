import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUserId } from '../../store'
import { useFeedback } from '../overlays/FeedbackProvider'

/**
 * Asks for confirmation before the screen closes while `hasChanges` is true.
 * Returns `allowLeaving`, which a form calls after saving and before it navigates away.
 */
export function useDiscardGuard(hasChanges, onDiscard) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { askConfirmation } = useFeedback()
  const isLeavingAllowedRef = useRef(false)
  const userId = useSelector(selectUserId)
  const [ownerId] = useState(userId)
  // When another member signs in after a 401, the form closes without showing them its content.
  const isOwnerReplaced = ownerId !== null && userId !== null && userId !== ownerId

  usePreventRemove(hasChanges && !isOwnerReplaced, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      const isConfirmed = await askConfirmation({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true
      })
      if (!isConfirmed) return
      onDiscard?.()
    }
    navigation.dispatch(data.action)
  })

  return function allowLeaving() {
    isLeavingAllowedRef.current = true
  }
}
