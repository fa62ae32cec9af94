import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { useTheme } from '../../../styles'
import { Avatar, Text, useFormat } from '../../../ui'
import { ArticleBody } from './ArticleBody'
import { CategoryLabel } from './CategoryLabel'
import { ProgressivePicture } from './ProgressivePicture'
import { RelatedArticles } from './RelatedArticles'

export function ArticleContent({ article }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatTime } = useFormat()
  const dateLine = [
    formatTime(article.publishedAt, 'd MMMM yyyy'),
    t('news.article.readingTime', { count: article.readingMinutes })
  ].join(' · ')

  return (
    <ScrollView style={tw`bg-surface`}>
      {article.coverUrl && (
        <ProgressivePicture
          previewUrl={article.smallImageUrl}
          url={article.coverUrl}
          style={tw`aspect-8/5 w-full`}
        />
      )}
      <View style={tw`w-full max-w-170 gap-2 self-center p-5`}>
        <CategoryLabel category={article.category} />
        <Text variant="display" role="heading">
          {article.title}
        </Text>
        <View style={tw`mb-2 mt-1 flex-row items-center gap-3`}>
          {Boolean(article.authorName) && <Avatar name={article.authorName} />}
          <View style={tw`flex-1`}>
            {Boolean(article.authorName) && (
              <Text variant="smallStrong">
                {t('news.article.byline', { name: article.authorName })}
              </Text>
            )}
            <Text variant="small" color="textMuted">
              {dateLine}
            </Text>
          </View>
        </View>
        <ArticleBody bodyMd={article.bodyMd} />
      </View>
      <RelatedArticles article={article} />
    </ScrollView>
  )
}
