import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectIsMember, useCachedQuery } from '../../store'
import { ListingEditor } from '../listings'
import { getAdDraftKey } from './adDraft'
import { AdForm } from './components/AdForm'

/** Edits the ad `adId`, or a new ad without it. */
export function AdEditorScreen({ route }) {
  const { t } = useTranslation()
  const adId = route.params?.adId
  const isMember = useSelector(selectIsMember)
  const query = useCachedQuery(api.endpoints.getAd, { adId }, { skip: !adId || !isMember })
  const title = t(adId ? 'market.editor.editTitle' : 'market.editor.newTitle')

  return (
    <ListingEditor
      title={title}
      query={adId ? query : undefined}
      draftKey={getAdDraftKey(adId)}
      signedOutProps={{ icon: 'tag-outline', title: t('market.signedOut') }}
      renderForm={(resetForm) => <AdForm title={title} ad={query.data} onReset={resetForm} />}
    />
  )
}
