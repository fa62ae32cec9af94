import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { IconButton, Slider, Text } from '../../../ui'
import { formatPlaybackTime } from '../formats'

export function PlayerTimeline({ playback, durationSec, onInteraction }) {
  const { t } = useTranslation()
  const { tw } = useTheme()

  function handleSeek([positionSec]) {
    playback.seekTo(positionSec)
    onInteraction()
  }

  function handleMute() {
    playback.toggleMute()
    onInteraction()
  }

  return (
    <View style={tw`flex-row items-center gap-2 py-2 pl-4 pr-1`}>
      <Text variant="numberSmall">{formatPlaybackTime(playback.positionSec)}</Text>
      <View style={tw`flex-1`}>
        <Slider
          values={[Math.floor(playback.positionSec)]}
          min={0}
          max={durationSec}
          labels={[t('news.player.position')]}
          formatValue={formatPlaybackTime}
          onChange={handleSeek}
        />
      </View>
      <Text variant="numberSmall">{formatPlaybackTime(durationSec)}</Text>
      <IconButton
        icon={playback.isMuted ? 'volume-off' : 'volume-high'}
        color="text"
        label={t(playback.isMuted ? 'news.player.unmute' : 'news.player.mute')}
        onPress={handleMute}
      />
    </View>
  )
}
