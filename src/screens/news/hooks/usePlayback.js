import { useIsFocused } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectIsForeground } from '../../../store'

/** The state and commands of one video. `viewProps` go to the video service's VideoView. */
export function usePlayback(durationSec) {
  const viewRef = useRef(null)
  const isFocused = useIsFocused()
  const isForeground = useSelector(selectIsForeground)
  // 'playing', 'paused', 'ended' or 'failed'.
  const [status, setStatus] = useState('playing')
  const [isLoaded, setIsLoaded] = useState(false)
  const [isBuffering, setIsBuffering] = useState(false)
  const [isMuted, setIsMuted] = useState(false)
  const [positionSec, setPositionSec] = useState(0)

  function seekTo(requestedSec) {
    const nextPositionSec = Math.min(durationSec, Math.max(0, requestedSec))
    setPositionSec(nextPositionSec)
    if (isLoaded) viewRef.current.seek(nextPositionSec)
    if (status === 'ended' && nextPositionSec < durationSec) setStatus('playing')
  }

  function togglePlayback() {
    if (status === 'ended') seekTo(0)
    else setStatus(status === 'playing' ? 'paused' : 'playing')
  }

  function handleLoad() {
    setIsLoaded(true)
    // A retry, or a seek made while loading, continues from the position already shown.
    if (positionSec > 0) viewRef.current.seek(positionSec)
  }

  function handleError() {
    setStatus('failed')
    setIsLoaded(false)
    setIsBuffering(false)
  }

  return {
    status,
    isLoaded,
    isWaiting: status === 'playing' && (!isLoaded || isBuffering),
    isMuted,
    positionSec: status === 'ended' ? durationSec : Math.min(durationSec, positionSec),
    seekTo,
    togglePlayback,
    toggleMute: () => setIsMuted(!isMuted),
    retry: () => setStatus('playing'),
    viewProps: {
      ref: viewRef,
      isPaused: status !== 'playing' || !isFocused || !isForeground,
      isMuted,
      onLoad: handleLoad,
      onProgress: (timeSec) => isLoaded && setPositionSec(timeSec),
      onBuffer: setIsBuffering,
      onInterrupt: () => status === 'playing' && setStatus('paused'),
      onEnd: () => setStatus('ended'),
      onError: handleError
    }
  }
}
