import { FlashList } from '@shopify/flash-list'
import { ActivityIndicator, ScrollView } from 'react-native'

import { useTheme } from '../../styles'
import { useRefreshControl } from '../hooks/useRefreshControl'
import { QueryView } from './QueryView'

const getItemId = (item) => item.id
// A refreshed feed shows its new first items instead of holding the scroll position.
const KEEP_SCROLL_OFFSET = { disabled: true }

/**
 * A virtualised list over `query`, with loading, error and `empty` states, pull to refresh and
 * paging. `items` defaults to `query.data`. Other props go to FlashList.
 */
export function QueryList({ query, items = query.data, skeleton, empty, ...listProps }) {
  const { tw, colors } = useTheme()
  const refreshControl = useRefreshControl(query)

  function renderList() {
    if (items.length === 0) {
      return (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`grow`}
        >
          {empty}
        </ScrollView>
      )
    }
    return (
      <FlashList
        data={items}
        keyExtractor={getItemId}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={query.fetchNextPage}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator color={colors.primary} style={tw`p-4`} />
          ) : null
        }
        {...listProps}
      />
    )
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {renderList}
    </QueryView>
  )
}
