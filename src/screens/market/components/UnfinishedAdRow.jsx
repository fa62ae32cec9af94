import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectDraft } from '../../../store'
import { ListRow } from '../../../ui'
import { getAdDraftKey } from '../adDraft'

/** Leads back to the new ad whose draft is only on this phone, if there is one. */
export function UnfinishedAdRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const draftTitle = useSelector((state) => selectDraft(state, getAdDraftKey())?.values.title)
  if (draftTitle === undefined) return null
  return (
    <ListRow
      icon="history"
      title={draftTitle.trim() || t('market.editor.newTitle')}
      description={t('market.myAds.unfinished')}
      onPress={() => navigation.navigate('AdEditor')}
    />
  )
}
