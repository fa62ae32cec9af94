import { useEffect, useEffectEvent, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { editionFileLost, openEdition, selectIsOnline } from '../../../store'

const INITIAL_STATE = { uri: null, receivedByteCount: 0, failure: null }

/**
 * Opens `edition` from the cache or downloads it; unmounting cancels the download.
 * A failed download restarts when the connection returns.
 * `failure` is null, 'download' or 'unreadable'.
 */
export function useEditionFile(edition) {
  const dispatch = useDispatch()
  const isOnline = useSelector(selectIsOnline)
  const [wasOnline, setWasOnline] = useState(isOnline)
  const [state, setState] = useState(INITIAL_STATE)
  const [attemptIndex, setAttemptIndex] = useState(0)

  const loadFile = useEffectEvent((signal) => {
    function updateState(changes) {
      if (!signal.aborted) setState((previousState) => ({ ...previousState, ...changes }))
    }
    const onProgress = (receivedByteCount) => updateState({ receivedByteCount })
    dispatch(openEdition(edition, { signal, onProgress })).then(
      (uri) => updateState({ uri }),
      () => updateState({ failure: 'download' })
    )
  })

  useEffect(() => {
    const abortController = new AbortController()
    loadFile(abortController.signal)
    return () => abortController.abort()
  }, [attemptIndex])

  function retry() {
    setState(INITIAL_STATE)
    setAttemptIndex(attemptIndex + 1)
  }

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline)
    if (isOnline && state.failure === 'download') retry()
  }

  function discardUnreadableFile() {
    dispatch(editionFileLost(edition.id))
    setState({ ...INITIAL_STATE, failure: 'unreadable' })
  }

  return { ...state, retry, discardUnreadableFile }
}
