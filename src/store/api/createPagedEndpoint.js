/**
 * Defines an infinite query over a `{ items, nextCursor }` route; the generator emits none.
 * `getRequest(queryArg)` returns `{ url, params }`.
 */
export function createPagedEndpoint(build, { getRequest, providesTags }) {
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (lastPage) => lastPage.nextCursor
    },
    query({ queryArg, pageParam }) {
      const { url, params } = getRequest(queryArg)
      return { url, params: { ...params, cursor: pageParam || undefined } }
    },
    providesTags
  })
}
