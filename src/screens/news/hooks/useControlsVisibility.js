import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

const HIDE_TIMEOUT_MS = 3500

/** Hides the player's controls after a pause in touches, unless `isPinned` or read aloud. */
export function useControlsVisibility(isPinned) {
  const [isHidden, setIsHidden] = useState(false)
  const [touchCount, setTouchCount] = useState(0)
  const [hasScreenReader, setHasScreenReader] = useState(false)
  const canHide = !isPinned && !hasScreenReader

  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader)
  }, [])

  useEffect(() => {
    if (!canHide || isHidden) return undefined
    const timeoutId = setTimeout(() => setIsHidden(true), HIDE_TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [canHide, isHidden, touchCount])

  return {
    isVisible: !canHide || !isHidden,
    toggleVisibility: () => setIsHidden(canHide && !isHidden),
    restartTimeout() {
      setIsHidden(false)
      setTouchCount((count) => count + 1)
    }
  }
}
