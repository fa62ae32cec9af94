import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { magazineApi, OFFLINE_POLICY, usePagedQuery } from '../../../store'
import { useTheme } from '../../../styles'
import { SectionTitle } from '../../../ui'
import { ArticleRow } from './ArticleRow'

const MAX_ARTICLE_COUNT = 3

/** The latest other articles of the same category. Renders nothing until there are some. */
export function RelatedArticles({ article }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { data: articles = [] } = usePagedQuery(
    magazineApi.endpoints.listArticlePages,
    { category: article.category },
    { offline: OFFLINE_POLICY.public }
  )
  const otherArticles = articles.filter(({ id }) => id !== article.id).slice(0, MAX_ARTICLE_COUNT)
  if (otherArticles.length === 0) return null

  return (
    <View style={tw`bg-background`}>
      <SectionTitle>{t('news.article.related')}</SectionTitle>
      {otherArticles.map((otherArticle) => (
        <ArticleRow key={otherArticle.id} article={otherArticle} />
      ))}
    </View>
  )
}
