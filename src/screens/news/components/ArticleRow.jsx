import { useNavigation } from '@react-navigation/native'

import { useTheme } from '../../../styles'
import { Picture } from '../../../ui'
import { CategoryLabel } from './CategoryLabel'
import { ContentRow } from './ContentRow'

export function ArticleRow({ article, trailing }) {
  const { tw } = useTheme()
  const navigation = useNavigation()

  function handlePress() {
    // `push` stacks related articles, and would also stack the second tap of a double tap.
    if (navigation.isFocused()) navigation.push('Article', { articleId: article.id })
  }

  return (
    <ContentRow
      item={article}
      overline={<CategoryLabel category={article.category} />}
      thumbnail={
        article.smallImageUrl && (
          <Picture url={article.smallImageUrl} style={tw`aspect-5/4 rounded-thumbnail`} />
        )
      }
      trailing={trailing}
      onPress={handlePress}
    />
  )
}
