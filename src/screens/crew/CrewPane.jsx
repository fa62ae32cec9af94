import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { api, INPUT_LIMITS, selectIsOnline, usePagedQuery } from '../../store'
import { useTheme } from '../../styles'
import { ChipGroup, ConnectionBanner } from '../../ui'
import { CrewPostList } from './components/CrewPostList'
import { useRegionDate } from './useRegionDate'

export function CrewPane() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isOnline = useSelector(selectIsOnline)
  const today = useRegionDate()
  const [type, setType] = useState(undefined)
  const query = usePagedQuery(api.endpoints.crewPostPages, { type })

  const options = [
    { value: undefined, label: t('common.all') },
    ...INPUT_LIMITS.CrewPostInput.type.enum.map((value) => ({
      value,
      label: t(`crew.filters.${value}`)
    }))
  ]

  return (
    <View style={tw`flex-1`}>
      {/* The host screen shows the offline banner, but cannot know of a failed refresh. */}
      {isOnline && <ConnectionBanner query={query} />}
      <ChipGroup label={t('crew.fields.type')} options={options} value={type} onChange={setType} />
      <CrewPostList
        key={type}
        query={query}
        // A list saved for offline use may hold posts that have ended since.
        posts={query.data?.filter((post) => post.toDate >= today)}
        emptyTitle={t(`crew.empty.${type ?? 'all'}`)}
        emptyMessage={t('crew.empty.message')}
      />
    </View>
  )
}
