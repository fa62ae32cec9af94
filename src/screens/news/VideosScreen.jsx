import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { magazineApi, OFFLINE_POLICY, usePagedQuery } from '../../store'
import { useTheme } from '../../styles'
import { EmptyState, QueryList, Screen } from '../../ui'
import { GridSkeleton } from './components/GridSkeleton'
import { VideoTile } from './components/VideoTile'

const COLUMN_COUNT = 2

const getItemType = (_video, index) => (index === 0 ? 'featured' : 'tile')
const renderVideo = ({ item, index }) => <VideoTile video={item} isFeatured={index === 0} />

function spanFeaturedVideo(layout, _video, index) {
  layout.span = index === 0 ? COLUMN_COUNT : 1
}

export function VideosScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const videos = usePagedQuery(magazineApi.endpoints.listVideoPages, undefined, {
    offline: OFFLINE_POLICY.public
  })

  return (
    <Screen title={t('news.videos.title')} query={videos}>
      <QueryList
        query={videos}
        numColumns={COLUMN_COUNT}
        overrideItemLayout={spanFeaturedVideo}
        getItemType={getItemType}
        renderItem={renderVideo}
        contentContainerStyle={tw`p-2`}
        skeleton={<GridSkeleton aspectRatio={16 / 9} hasFeaturedTile />}
        empty={
          <EmptyState
            icon="television-play"
            title={t('news.videos.emptyTitle')}
            message={t('news.videos.emptyMessage')}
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
