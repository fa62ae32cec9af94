import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { INPUT_LIMITS } from '../../store'
import { useTheme } from '../../styles'
import { ChipGroup } from '../../ui'
import { CrewPostList } from './components/CrewPostList'
import { useRegionDate } from './useRegionDate'

/** `feed` is the result of `useCrewFeed`. */
export function CrewPane({ feed }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const today = useRegionDate()
  const { query, type, setType } = feed

  const options = [
    { value: undefined, label: t('common.all') },
    ...INPUT_LIMITS.CrewPostInput.type.enum.map((value) => ({
      value,
      label: t(`crew.filters.${value}`)
    }))
  ]

  return (
    <View style={tw`flex-1`}>
      <ChipGroup label={t('crew.fields.type')} options={options} value={type} onChange={setType} />
      <CrewPostList
        key={type}
        query={query}
        // A list saved for offline use may hold posts that have ended since.
        posts={query.data?.filter((post) => post.toDate >= today)}
        emptyTitle={t(`crew.empty.${type ?? 'all'}`)}
      />
    </View>
  )
}
