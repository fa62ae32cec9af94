import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { api } from '../../../store'
import { OwnerActionBar, useOwnerRequests } from '../../listings'
import { getAdDraftKey } from '../adDraft'
import { getOwnerActionNames } from '../adStates'

export function AdOwnerBar({ ad, isCompact = false }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { deleteAd, renewAd, updateAd } = api.endpoints
  const adId = ad.id
  const { sendRequest, confirmAndDelete, isPending } = useOwnerRequests({
    listingId: adId,
    draftKey: getAdDraftKey(adId),
    isDetailScreen: !isCompact
  })

  const changeStatus = (status, successMessage, onUndo) =>
    sendRequest(updateAd, { adId, adUpdateInput: { status } }, successMessage, onUndo)
  const relistAd = () => changeStatus('active', t('market.done.relist'))

  const actionByName = {
    publish: {
      icon: 'send-outline',
      label: t('listings.publish'),
      onRun: () => changeStatus('active', t('market.done.publish'))
    },
    markSold: {
      icon: 'check-circle-outline',
      label: t('market.actions.markSold'),
      onRun: () => changeStatus('sold', t('market.done.markSold'), relistAd)
    },
    relist: { icon: 'tag-outline', label: t('market.actions.relist'), onRun: relistAd },
    renew: {
      icon: 'autorenew',
      label: t('market.actions.renew'),
      onRun: () => sendRequest(renewAd, { adId }, t('market.done.renew'))
    },
    edit: { onRun: () => navigation.navigate('AdEditor', { adId }) },
    delete: {
      onRun: () =>
        confirmAndDelete(
          deleteAd,
          { adId },
          {
            title: t('market.deleteTitle'),
            message: t('market.deleteMessage', { title: ad.title }),
            successMessage: t('market.done.delete')
          }
        )
    }
  }

  return (
    <OwnerActionBar
      title={ad.title}
      actionNames={getOwnerActionNames(ad)}
      actionByName={actionByName}
      isPending={isPending}
      isCompact={isCompact}
    />
  )
}
