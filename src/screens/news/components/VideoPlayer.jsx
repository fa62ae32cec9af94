import { useTranslation } from 'react-i18next'
import { Image, Pressable } from 'react-native'
import { useSelector } from 'react-redux'

import { useServices } from '../../../services'
import { selectIsOnline } from '../../../store'
import { useTheme } from '../../../styles'
import { EmptyState } from '../../../ui'
import { useControlsVisibility } from '../hooks/useControlsVisibility'
import { usePlayback } from '../hooks/usePlayback'
import { PlayerButtons } from './PlayerButtons'
import { PlayerFrame } from './PlayerFrame'
import { PlayerTimeline } from './PlayerTimeline'

export function VideoPlayer({ video }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { VideoView } = useServices().video
  const isOnline = useSelector(selectIsOnline)
  const playback = usePlayback(video.durationSec)
  const controls = useControlsVisibility(playback.status !== 'playing' || playback.isWaiting)

  if (playback.status === 'failed') {
    return (
      <PlayerFrame video={video}>
        <EmptyState
          isCompact
          icon="movie-off-outline"
          title={t('news.player.errorTitle')}
          message={t(isOnline ? 'news.player.errorMessage' : 'news.player.offlineMessage')}
          action={{ label: t('common.retry'), onPress: playback.retry }}
        />
      </PlayerFrame>
    )
  }

  const controlProps = { playback, onInteraction: controls.restartTimeout }
  return (
    <>
      <VideoView url={video.url} style={tw`flex-1`} {...playback.viewProps} />
      {!playback.isLoaded && (
        <Image source={{ uri: video.thumbUrl }} resizeMode="contain" style={tw`absolute inset-0`} />
      )}
      <Pressable
        role="button"
        aria-label={t(controls.isVisible ? 'news.player.hideControls' : 'news.player.showControls')}
        onPress={controls.toggleVisibility}
        style={tw`absolute inset-0`}
      />
      {controls.isVisible && (
        <PlayerFrame
          video={video}
          footer={<PlayerTimeline durationSec={video.durationSec} {...controlProps} />}
        >
          <PlayerButtons {...controlProps} />
        </PlayerFrame>
      )}
    </>
  )
}
