import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { api, eventsApi, selectIsMember, useCachedQuery } from '../../store'
import { useFeedback, useMemberGate } from '../../ui'

export function useSeason() {
  const isMember = useSelector(selectIsMember)
  return useCachedQuery(api.endpoints.listSeasonEvents, undefined, { skip: !isMember })
}

/** Undefined for a visitor, and until the season has loaded. */
export const useSeasonCount = () => useSeason().data?.items.length

/** Returns `setEventSaved(event, isSaved)`, which adds to or removes from My Season at once. */
export function useSetEventSaved() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { runAsMember } = useMemberGate()
  const { showError, showMessage } = useFeedback()

  async function sendChange(event, isSaved) {
    const { error } = await dispatch(eventsApi.endpoints.setEventSaved.initiate({ event, isSaved }))
    if (error) {
      showError(error)
    } else if (isSaved) {
      showMessage(t('schedule.added'))
    } else {
      const undoAction = { label: t('common.undo'), onPress: () => setEventSaved(event, true) }
      showMessage(t('schedule.removed'), undoAction)
    }
  }

  function setEventSaved(event, isSaved) {
    runAsMember(() => sendChange(event, isSaved))
  }

  return setEventSaved
}
