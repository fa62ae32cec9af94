import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { MAX_CACHED_EDITION_COUNT } from '../../store'
import { useTheme } from '../../styles'
import { EmptyState, Notice, QueryList, Screen } from '../../ui'
import { EditionTile } from './components/EditionTile'
import { GridSkeleton } from './components/GridSkeleton'
import { useEditions } from './hooks/useEditions'

const renderEdition = ({ item }) => <EditionTile edition={item} />

export function NewsstandScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const editions = useEditions()

  return (
    <Screen title={t('news.newsstand.title')} query={editions}>
      <QueryList
        query={editions}
        numColumns={2}
        renderItem={renderEdition}
        contentContainerStyle={tw`p-2`}
        ListHeaderComponent={
          <Notice
            tone="info"
            icon="download-circle-outline"
            message={t('news.newsstand.cacheNotice', { count: MAX_CACHED_EDITION_COUNT })}
            style={tw`m-2`}
          />
        }
        skeleton={<GridSkeleton aspectRatio={3 / 4} />}
        empty={
          <EmptyState
            icon="book-open-page-variant-outline"
            title={t('news.newsstand.emptyTitle')}
            message={t('news.newsstand.emptyMessage')}
            action={{
              label: t('news.feed.open'),
              onPress: () => navigation.popTo('Tabs', { screen: 'News' })
            }}
          />
        }
      />
    </Screen>
  )
}
