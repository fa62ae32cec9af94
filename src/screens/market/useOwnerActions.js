import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { api, draftDeleted } from '../../store'
import { useFeedback, useMemberGate } from '../../ui'
import { getAdDraftKey } from './adDraft'
import { getOwnerActionNames } from './adStates'

const ICON_BY_ACTION_NAME = {
  publish: 'send-outline',
  markSold: 'check-circle-outline',
  relist: 'tag-outline',
  renew: 'autorenew',
  edit: 'pencil-outline',
  delete: 'trash-can-outline'
}

/**
 * Returns `{ actions, runAction, isRunning }` for the owner of `ad`. `actions` are OptionSheet
 * options, and `runAction` takes the `value` of one.
 */
export function useOwnerActions(ad, onDeleted) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { askConfirmation, showError, showMessage } = useFeedback()
  const { runAsMember } = useMemberGate()
  const [runningAdId, setRunningAdId] = useState(null)
  const adId = ad.id

  /** Resolves to true when the request of `endpoint` succeeds. */
  async function sendRequest(endpoint, args, message, messageAction) {
    setRunningAdId(adId)
    const { error } = await dispatch(endpoint.initiate({ adId, ...args }, { track: false }))
    setRunningAdId(null)
    if (error) showError(error)
    else showMessage(message, messageAction)
    return !error
  }

  const changeStatus = (status, message, messageAction) =>
    sendRequest(api.endpoints.updateAd, { adUpdateInput: { status } }, message, messageAction)

  async function confirmAndDelete() {
    const isConfirmed = await askConfirmation({
      title: t('market.deleteTitle'),
      message: t('market.deleteMessage', { title: ad.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true
    })
    if (isConfirmed && (await sendRequest(api.endpoints.deleteAd, {}, t('market.done.delete')))) {
      dispatch(draftDeleted(getAdDraftKey(adId)))
      onDeleted?.()
    }
  }

  const handlers = {
    publish: () => changeStatus('active', t('market.done.publish')),
    relist: () => changeStatus('active', t('market.done.relist')),
    markSold: () =>
      changeStatus('sold', t('market.done.markSold'), {
        label: t('common.undo'),
        onPress: () => runAsMember(handlers.relist)
      }),
    renew: () => sendRequest(api.endpoints.renewAd, {}, t('market.done.renew')),
    edit: () => navigation.navigate('AdEditor', { adId }),
    delete: confirmAndDelete
  }

  return {
    actions: getOwnerActionNames(ad).map((name) => ({
      value: name,
      label: t(`market.actions.${name}`),
      icon: ICON_BY_ACTION_NAME[name],
      isDestructive: name === 'delete'
    })),
    runAction: (name) => runAsMember(handlers[name]),
    // A recycled list row may show another ad before the request ends.
    isRunning: runningAdId === adId
  }
}
