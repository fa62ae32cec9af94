import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectDraft } from '../../store'
import { ListRow } from '../../ui'

/** Opens the new listing whose draft is stored under `draftKey`, if there is one. */
export function UnfinishedListingRow({ draftKey, defaultTitle, editorRouteName }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const draftTitle = useSelector((state) => selectDraft(state, draftKey)?.values.title)
  if (draftTitle === undefined) return null
  return (
    <ListRow
      icon="history"
      title={draftTitle.trim() || defaultTitle}
      description={t('listings.unfinished')}
      onPress={() => navigation.navigate(editorRouteName)}
    />
  )
}
