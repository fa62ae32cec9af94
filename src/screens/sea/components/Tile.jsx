import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, Skeleton, Text } from '../../../ui'

/** A half-width instrument. Without `children`, it shows why `query` has nothing for now. */
export function Tile({ title, query, emptyMessage, children }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isLoading = !query.data && !query.error
  return (
    <Card accessible style={tw`flex-1 px-3.5 py-3`}>
      <Text variant="small" color="textMuted">
        {title}
      </Text>
      {isLoading && <Skeleton style={tw`mt-2 h-20`} />}
      {!isLoading && !children && (
        <View>
          <Text variant="numberLarge" color="textMuted" aria-hidden>
            –
          </Text>
          <Text variant="small" color="textMuted">
            {query.data ? emptyMessage : t('sea.loadFailed')}
          </Text>
        </View>
      )}
      {children}
    </Card>
  )
}
