import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { useTheme } from '../../../styles'
import { Icon, IconButton, Touchable } from '../../../ui'

const SKIP_SEC = 10
const COMMAND_BY_STATUS = { playing: 'pause', paused: 'play', ended: 'replay' }

export function PlayerButtons({ playback, onInteraction }) {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const command = COMMAND_BY_STATUS[playback.status]

  function handleSkip(offsetSec) {
    playback.seekTo(playback.positionSec + offsetSec)
    onInteraction()
  }

  function handleToggle() {
    playback.togglePlayback()
    onInteraction()
  }

  return (
    <View pointerEvents="box-none" style={tw`flex-row items-center gap-8`}>
      <IconButton
        icon="rewind-10"
        color="text"
        label={t('news.player.skipBack', { count: SKIP_SEC })}
        onPress={() => handleSkip(-SKIP_SEC)}
        style={tw`rounded-full bg-scrim`}
      />
      <Touchable
        aria-label={t(`news.player.${command}`)}
        onPress={handleToggle}
        style={tw`h-18 w-18 items-center justify-center rounded-full bg-scrim`}
      >
        {playback.isWaiting ? (
          <ActivityIndicator
            size="large"
            color={colors.text}
            aria-label={t('news.player.buffering')}
          />
        ) : (
          <Icon name={command} size={44} color="text" />
        )}
      </Touchable>
      <IconButton
        icon="fast-forward-10"
        color="text"
        label={t('news.player.skipForward', { count: SKIP_SEC })}
        onPress={() => handleSkip(SKIP_SEC)}
        style={tw`rounded-full bg-scrim`}
      />
    </View>
  )
}
