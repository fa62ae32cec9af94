import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { api, draftDeleted, selectUser, useCachedQuery } from '../../store'
import { ErrorState, QueryView, Screen, SignedOutState } from '../../ui'
import { getAdDraftKey } from './adDraft'
import { AdForm } from './components/AdForm'

const NOT_FOUND_ERROR = { status: 404, data: { code: 'not_found' } }

/**
 * Edits the ad `adId`, or a new ad without it. A 401 unmounts the form, which reads its draft
 * again after sign-in; another member therefore never sees it.
 */
export function AdEditorScreen({ route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const adId = route.params?.adId
  const user = useSelector(selectUser)
  const isMember = user?.isProfileComplete
  const query = useCachedQuery(api.endpoints.getAd, { adId }, { skip: !adId || !isMember })
  const [resetCount, setResetCount] = useState(0)
  const title = t(adId ? 'market.editor.editTitle' : 'market.editor.newTitle')

  function handleReset() {
    dispatch(draftDeleted(getAdDraftKey(adId)))
    setResetCount(resetCount + 1)
  }

  if (isMember && (!adId || query.data?.userId === user.id)) {
    return <AdForm key={resetCount} title={title} ad={query.data} onReset={handleReset} />
  }
  return (
    <Screen isModal title={title}>
      {isMember ? (
        <QueryView query={query}>{() => <ErrorState error={NOT_FOUND_ERROR} />}</QueryView>
      ) : (
        <SignedOutState
          icon="tag-outline"
          title={t('market.signedOut')}
          message={t('market.editor.signedOutMessage')}
        />
      )}
    </Screen>
  )
}
