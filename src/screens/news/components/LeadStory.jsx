import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, Text } from '../../../ui'
import { CategoryLabel } from './CategoryLabel'
import { ProgressivePicture } from './ProgressivePicture'
import { PublicationAge } from './PublicationAge'

export function LeadStory({ article }) {
  const { tw } = useTheme()
  const navigation = useNavigation()
  return (
    <Card
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
      style={tw`mx-4 mb-3 p-0`}
    >
      {article.thumbUrl && (
        <ProgressivePicture
          previewUrl={article.smallImageUrl}
          url={article.thumbUrl}
          style={tw`aspect-video w-full`}
        />
      )}
      <View style={tw`gap-1 px-4 py-3`}>
        <CategoryLabel category={article.category} />
        <Text variant="headline">{article.title}</Text>
        <PublicationAge publishedAt={article.publishedAt} />
      </View>
    </Card>
  )
}
