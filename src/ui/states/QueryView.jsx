import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../styles'
import { ErrorState } from './ErrorState'
import { SkeletonRows } from './SkeletonRows'

/** Renders `children(data)` when `query` has data, fresh or saved; else its error or `skeleton`. */
export function QueryView({ query, skeleton = <SkeletonRows />, isCompact = false, children }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  if (query.data !== undefined) return children(query.data)
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={tw`shrink overflow-hidden`}
    >
      {skeleton}
    </View>
  )
}
