import { useSelector } from 'react-redux'

import { filterPorts, selectHomeSpotId, selectPortId, selectRegion } from '../../../store'

const getCenter = ({ south, west, north, east }) => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2
})

function findNearestPort(ports, origin) {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180)
  const getDistance = ({ lat, lon }) => Math.hypot(lat - origin.lat, (lon - origin.lon) * lonScale)
  return [...ports].sort((first, second) => getDistance(first) - getDistance(second))[0]
}

/** The port that the user chose, or else the one nearest to the home spot or the region's centre. */
export function useSelectedPort(spots) {
  const portId = useSelector(selectPortId)
  const homeSpotId = useSelector(selectHomeSpotId)
  const region = useSelector(selectRegion)
  const ports = filterPorts(spots)
  if (ports.length === 0 || !region) return undefined

  const origin = spots.find(({ id }) => id === homeSpotId) ?? getCenter(region.bounds)
  return ports.find(({ id }) => id === portId) ?? findNearestPort(ports, origin)
}
