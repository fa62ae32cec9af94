import { magazineApi, OFFLINE_POLICY, usePagedQuery } from '../../../store'

/** The feed's query. A category that cannot be fetched shows its stories from the main feed. */
export function useFeed(category) {
  const endpoint = magazineApi.endpoints.listArticlePages
  const mainFeed = usePagedQuery(endpoint, {}, { offline: OFFLINE_POLICY.essential })
  const categoryFeed = usePagedQuery(
    endpoint,
    { category },
    { offline: OFFLINE_POLICY.public, skip: !category }
  )
  if (!category) return mainFeed
  if (categoryFeed.data || !categoryFeed.error) return categoryFeed

  const articles = mainFeed.data?.filter((article) => article.category === category)
  if (!articles?.length) return categoryFeed
  return { ...categoryFeed, data: articles, savedAt: mainFeed.savedAt }
}
