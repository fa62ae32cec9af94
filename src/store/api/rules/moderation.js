import { createPagedEndpoint } from '../createPagedEndpoint'
import { addTagTypes, api } from '../generated/endpoints'

// A block or a report changes what the server shows in any list, detail or count.
const REFRESH_ALL_QUERIES = { invalidatesTags: (_result, error) => (error ? [] : addTagTypes) }

export const moderationApi = api
  .enhanceEndpoints({
    endpoints: {
      blockUser: REFRESH_ALL_QUERIES,
      unblockUser: REFRESH_ALL_QUERIES,
      createReport: REFRESH_ALL_QUERIES
    }
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listBlockPages: createPagedEndpoint(build, {
        getRequest: () => ({ url: '/me/blocks' }),
        providesTags: ['blocks']
      })
    })
  })
