import { useState } from 'react'
import { useStore } from 'react-redux'

import { selectDraft } from '../../store'

/** `initialDraft` is the draft stored under `draftKey` at mount, or else `unchangedDraft`. */
export function useInitialDraft(draftKey, createUnchangedDraft) {
  const store = useStore()
  const [unchangedDraft] = useState(createUnchangedDraft)
  const [storedDraft] = useState(() => selectDraft(store.getState(), draftKey))
  return {
    unchangedDraft,
    initialDraft: storedDraft ?? unchangedDraft,
    isRestored: storedDraft !== undefined
  }
}
