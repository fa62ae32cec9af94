import { selectSavedResponses } from '../../offlineCache'
import { createPagedEndpoint } from '../createPagedEndpoint'
import { api } from '../generated/endpoints'

// Feed items carry their full text, so their pages are shorter than the server's default.
const ARTICLE_PAGE_SIZE = 10

export const isSameFavourite = (first, second) =>
  first.itemType === second.itemType && first.itemId === second.itemId

/** Applies a mutation to the cached keys at once, and reverts it when the request fails. */
function createOptimisticUpdate(isFavourite) {
  return (favouriteKey, { dispatch, queryFulfilled }) => {
    const patch = dispatch(
      api.util.updateQueryData('listFavouriteKeys', undefined, (page) => {
        page.items = page.items.filter((key) => !isSameFavourite(key, favouriteKey))
        if (isFavourite) page.items.unshift(favouriteKey)
      })
    )
    queryFulfilled.catch(patch.undo)
  }
}

export const magazineApi = api
  .enhanceEndpoints({
    endpoints: {
      addFavourite: { onQueryStarted: createOptimisticUpdate(true) },
      removeFavourite: { onQueryStarted: createOptimisticUpdate(false) }
    }
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listArticlePages: createPagedEndpoint(build, {
        getRequest: (filters) => ({
          url: '/articles',
          params: { ...filters, limit: ARTICLE_PAGE_SIZE }
        })
      }),
      listVideoPages: createPagedEndpoint(build, { getRequest: () => ({ url: '/videos' }) }),
      listEditionPages: createPagedEndpoint(build, { getRequest: () => ({ url: '/editions' }) }),
      listFavouritePages: createPagedEndpoint(build, {
        getRequest: (filters) => ({
          url: '/me/favourites',
          params: { ...filters, limit: ARTICLE_PAGE_SIZE }
        }),
        providesTags: ['favourites']
      })
    })
  })

const ARTICLE_GETTER_BY_ENDPOINT = {
  listArticlePages: (article) => article,
  listFavouritePages: (favourite) => favourite.article
}

/** Finds an article in the saved feeds and favourites. Returns `{ data, savedAt }`, or undefined. */
export function selectListedArticle(state, articleId) {
  const copies = Object.entries(selectSavedResponses(state)).flatMap(([key, { data, savedAt }]) => {
    const getArticle = ARTICLE_GETTER_BY_ENDPOINT[key.split('(')[0]]
    if (!getArticle) return []
    return data.pages
      .flatMap((page) => page.items.map(getArticle))
      .filter((article) => article?.id === articleId)
      .map((article) => ({ data: article, savedAt }))
  })
  return copies.sort((first, second) => second.savedAt - first.savedAt)[0]
}
