import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StatusBar, View } from 'react-native'

import { api, OFFLINE_POLICY, useCachedQuery } from '../../store'
import { ThemeContext, THEMES } from '../../styles'
import { ErrorState } from '../../ui'
import { PlayerFrame } from './components/PlayerFrame'
import { VideoPlayer } from './components/VideoPlayer'

/** Full screen, and dark in both appearances. */
export function PlayerScreen({ route }) {
  const { videoId } = route.params
  const { t } = useTranslation()
  const { tw, colors } = THEMES.dark
  const isFocused = useIsFocused()
  const query = useCachedQuery(
    api.endpoints.getVideo,
    { videoId },
    { offline: OFFLINE_POLICY.none }
  )

  return (
    <ThemeContext value={THEMES.dark}>
      <View style={tw`flex-1 bg-background`}>
        {isFocused && <StatusBar hidden />}
        {query.data ? (
          <VideoPlayer key={videoId} video={query.data} />
        ) : (
          <PlayerFrame>
            {query.error && !query.isFetching ? (
              <ErrorState error={query.error} onRetry={query.refetch} isCompact />
            ) : (
              <ActivityIndicator
                size="large"
                color={colors.text}
                aria-label={t('common.loading')}
              />
            )}
          </PlayerFrame>
        )}
      </View>
    </ThemeContext>
  )
}
