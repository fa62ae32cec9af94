import { shallowEqual, useSelector } from 'react-redux'

import { api, OFFLINE_POLICY, selectListedArticle, useCachedQuery } from '../../../store'

/** The article's query. Until it has data, a saved list supplies the text, offline too. */
export function useArticle(articleId) {
  const query = useCachedQuery(
    api.endpoints.getArticle,
    { articleId },
    { offline: OFFLINE_POLICY.public }
  )
  const isWithdrawn = query.error?.status === 404
  const listedArticle = useSelector(
    (state) => (query.data || isWithdrawn ? undefined : selectListedArticle(state, articleId)),
    shallowEqual
  )
  return { ...query, ...listedArticle }
}
