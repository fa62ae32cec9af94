import { useMemo } from 'react'
import Video from 'react-native-video'

/**
 * A video surface without controls. `ref.current.seek(timeSec)` moves the position.
 * `onInterrupt` reports that headphones were disconnected.
 */
export function VideoView({
  ref,
  url,
  isPaused,
  isMuted,
  onLoad,
  onProgress,
  onBuffer,
  onInterrupt,
  onEnd,
  onError,
  style
}) {
  const source = useMemo(() => ({ uri: url }), [url])
  return (
    <Video
      ref={ref}
      source={source}
      paused={isPaused}
      muted={isMuted}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={() => onLoad()}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onBuffer={({ isBuffering }) => onBuffer(isBuffering)}
      onAudioBecomingNoisy={() => onInterrupt()}
      onEnd={() => onEnd()}
      onError={({ error }) => onError(error)}
      style={style}
    />
  )
}
