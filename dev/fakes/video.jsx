import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'

const VIDEO_STYLE = { width: '100%', height: '100%' }

/** Plays `url` in the browser's video element. */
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
  const elementRef = useRef(null)
  useImperativeHandle(ref, () => ({
    seek(timeSec) {
      elementRef.current.currentTime = timeSec
    }
  }))

  // Browsers refuse to play sound before the first click. Load errors arrive through onError.
  const handlePlayRejection = useEffectEvent((error) => {
    if (error.name === 'NotAllowedError') onInterrupt()
  })
  useEffect(() => {
    if (isPaused) elementRef.current.pause()
    else elementRef.current.play().catch(handlePlayRejection)
  }, [isPaused])

  return (
    <View style={style}>
      <video
        ref={elementRef}
        src={url}
        muted={isMuted}
        playsInline
        onLoadedData={() => onLoad()}
        onTimeUpdate={({ target }) => onProgress(target.currentTime)}
        onWaiting={() => onBuffer(true)}
        onCanPlay={() => onBuffer(false)}
        onEnded={() => onEnd()}
        onError={({ target }) => onError(target.error)}
        style={VIDEO_STYLE}
      />
    </View>
  )
}
