import { useMemo } from 'react'

import { createCurrentCurve, listCurrentEvents } from '../../../tools/currents'

/** Returns `{ curve, events }` for a response of getPortCurrent. Both are empty without one. */
export function useCurrentTable(response) {
  return useMemo(() => {
    const curve = createCurrentCurve(response?.items ?? [])
    return { curve, events: listCurrentEvents(curve) }
  }, [response])
}
