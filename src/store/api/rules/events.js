import { createSelector } from '@reduxjs/toolkit'

import { getOfflineKey, selectSavedResponse } from '../../offlineCache'
import { createPagedEndpoint } from '../createPagedEndpoint'
import { api } from '../generated/endpoints'

const PAGE_SIZE = 50

function compareEventDates(first, second) {
  return first.startDate.localeCompare(second.startDate) || first.id.localeCompare(second.id)
}

function patchCachedSeason(event, isSaved) {
  return api.util.updateQueryData('listSeasonEvents', undefined, (season) => {
    const otherEvents = season.items.filter(({ id }) => id !== event.id)
    season.items = isSaved ? [...otherEvents, event].sort(compareEventDates) : otherEvents
  })
}

export const eventsApi = api
  .injectEndpoints({
    endpoints: (build) => ({
      listEventPages: createPagedEndpoint(build, {
        getRequest: ({ sport }) => ({ url: '/events', params: { sport, limit: PAGE_SIZE } }),
        providesTags: ['events']
      }),
      setEventSaved: build.mutation({
        query: ({ event, isSaved }) => ({
          url: `/me/season/${encodeURIComponent(event.id)}`,
          method: isSaved ? 'PUT' : 'DELETE'
        }),
        // The rollback is the inverse change: undoing a patch would also undo later toggles.
        onQueryStarted({ event, isSaved }, { dispatch, queryFulfilled }) {
          dispatch(patchCachedSeason(event, isSaved))
          queryFulfilled.catch(() => dispatch(patchCachedSeason(event, !isSaved)))
        },
        invalidatesTags: ['season']
      })
    })
  })
  .enhanceEndpoints({
    endpoints: {
      exportSeason: { query: () => ({ url: '/me/season.ics', responseHandler: 'content-type' }) }
    }
  })

/** The unfiltered schedule in the offline cache, or undefined. */
export const selectCachedEvents = createSelector(
  (state) => selectSavedResponse(state, getOfflineKey(eventsApi.endpoints.listEventPages, {})),
  (savedResponse) => savedResponse?.data.pages.flatMap((page) => page.items)
)
