import { useTranslation } from 'react-i18next'

import { HeaderButton, QueryView, Screen, useShareLink } from '../../ui'
import { ArticleContent } from './components/ArticleContent'
import { ArticleSkeleton } from './components/ArticleSkeleton'
import { FavouriteButton } from './components/FavouriteButton'
import { useArticle } from './hooks/useArticle'

export function ArticleScreen({ route }) {
  const { articleId } = route.params
  const { t } = useTranslation()
  const shareLink = useShareLink()
  const query = useArticle(articleId)
  const article = query.data

  const actions = article && (
    <>
      <HeaderButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => shareLink({ title: article.title, path: `/share/articles/${articleId}` })}
      />
      <FavouriteButton itemType="article" itemId={articleId} color="onHeader" />
    </>
  )

  return (
    <Screen query={query} actions={actions}>
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {() => <ArticleContent key={articleId} article={article} />}
      </QueryView>
    </Screen>
  )
}
