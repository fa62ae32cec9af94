import { useState } from 'react'
import { RefreshControl } from 'react-native'

import { useTheme } from '../../styles'

/** Returns a pull-to-refresh control that spins for the user's pull only, not for polling. */
export function useRefreshControl(...queries) {
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function handleRefresh() {
    setIsRefreshing(true)
    await Promise.allSettled(queries.map(async (query) => query.refetch()))
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  )
}
