import { createListingCache } from '../createListingCache'
import { createOrUpdateListing } from '../createOrUpdateListing'
import { createPagedEndpoint } from '../createPagedEndpoint'
import { api } from '../generated/endpoints'

const { cacheListing, showUpdatedListing } = createListingCache('getCrewPost', 'postId')

export const cacheCrewPost = cacheListing

export const crewApi = api
  .enhanceEndpoints({
    endpoints: {
      updateCrewPost: { onQueryStarted: showUpdatedListing },
      closeCrewPost: { onQueryStarted: showUpdatedListing },
      reopenCrewPost: { onQueryStarted: showUpdatedListing }
    }
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listCrewPostPages: createPagedEndpoint(build, {
        getRequest: ({ type }) => ({ url: '/crew-posts', params: { type } }),
        providesTags: ['crew']
      }),
      listMyCrewPostPages: createPagedEndpoint(build, {
        getRequest: () => ({ url: '/me/crew-posts' }),
        providesTags: ['crew']
      })
    })
  })

/**
 * Updates the post `postId`, or creates one. Resolves to the saved post, and rejects with an
 * RTK Query error.
 */
export const saveCrewPost =
  ({ postId, content, idempotencyKey }) =>
  async (dispatch) => {
    const { createCrewPost, updateCrewPost } = api.endpoints
    const newCrewPostInput = { ...content, idempotencyKey }
    const post = await createOrUpdateListing({
      id: postId,
      changes: content,
      createListing: () =>
        dispatch(createCrewPost.initiate({ newCrewPostInput }, { track: false })),
      updateListing: (id) =>
        dispatch(updateCrewPost.initiate({ postId: id, crewPostInput: content }, { track: false }))
    })
    dispatch(cacheCrewPost(post, Date.now()))
    return post
  }
