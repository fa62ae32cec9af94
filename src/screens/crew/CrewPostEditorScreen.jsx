import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectIsMember, useCachedQuery } from '../../store'
import { ListingEditor } from '../listings'
import { CrewPostForm } from './components/CrewPostForm'
import { getCrewPostDraftKey } from './crewPostDraft'

/** Edits the post `postId`, or creates one, copying the ended post `templateId` if given. */
export function CrewPostEditorScreen({ route }) {
  const { t } = useTranslation()
  const { postId, templateId } = route.params ?? {}
  const sourceId = postId ?? templateId
  const isMember = useSelector(selectIsMember)
  const query = useCachedQuery(
    api.endpoints.getCrewPost,
    { postId: sourceId },
    { skip: !sourceId || !isMember }
  )
  const title = t(postId ? 'crew.editor.editTitle' : 'crew.newPost')

  return (
    <ListingEditor
      title={title}
      query={sourceId ? query : undefined}
      draftKey={getCrewPostDraftKey(sourceId)}
      signedOutProps={{ icon: 'account-group-outline', title: t('crew.signedOut') }}
      renderForm={(resetForm) => (
        <CrewPostForm
          title={title}
          sourcePost={query.data}
          isEditing={Boolean(postId)}
          onReset={resetForm}
        />
      )}
    />
  )
}
