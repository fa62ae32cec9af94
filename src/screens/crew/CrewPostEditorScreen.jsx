import { useTranslation } from 'react-i18next'

import { api, useCachedQuery } from '../../store'
import { QueryView, Screen } from '../../ui'
import { CrewPostForm } from './components/CrewPostForm'

/** Edits the post `postId`, or creates one, copying the ended post `templateId` if given. */
export function CrewPostEditorScreen({ route }) {
  const { t } = useTranslation()
  const { postId, templateId } = route.params ?? {}
  const sourceId = postId ?? templateId
  const query = useCachedQuery(api.endpoints.getCrewPost, { postId: sourceId }, { skip: !sourceId })
  const title = t(postId ? 'crew.editor.editTitle' : 'crew.newPost')

  if (sourceId && !query.data) {
    return (
      <Screen isModal title={title}>
        <QueryView query={query} />
      </Screen>
    )
  }
  return <CrewPostForm title={title} sourcePost={query.data} isEditing={Boolean(postId)} />
}
