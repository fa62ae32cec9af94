import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual, useSelector } from 'react-redux'

import { selectHomeSpotId, selectSpots } from '../../../store'

const KIND_PRIORITY = ['spot', 'station', 'port']

const selectSites = createSelector([selectSpots, selectHomeSpotId], (spots = [], homeSpotId) => {
  const getPriority = (spot) => (spot.id === homeSpotId ? -1 : KIND_PRIORITY.indexOf(spot.kind))
  return [...spots]
    .sort((first, second) => getPriority(first) - getPriority(second))
    .map(({ id, name, lat, lon }) => ({ id, name, latitude: lat, longitude: lon }))
})

function areSitesEqual(first, second) {
  return (
    first.length === second.length &&
    first.every((site, index) => shallowEqual(site, second[index]))
  )
}

/**
 * Returns each spot's name and position, in the order in which markers get room. It holds no wind
 * data, so a new reading does not change it.
 */
export const useMapSites = () => useSelector(selectSites, areSitesEqual)
