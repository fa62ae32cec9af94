import { useState } from 'react'
import { FlatList, View } from 'react-native'

import { useTheme } from '../../styles'

const SCROLL_EVENT_INTERVAL_MS = 32

/** Fills its parent with one swipeable page per URL. `renderPage(url, index, size)` draws one. */
export function PhotoPager({ urls, initialIndex = 0, onIndexChange, renderPage, ...listProps }) {
  const { tw } = useTheme()
  const [size, setSize] = useState(null)

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height })
  }

  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / size.width)
    onIndexChange(Math.min(urls.length - 1, Math.max(0, index)))
  }

  return (
    <View testID="photo-pager" style={tw`flex-1`} onLayout={handleLayout}>
      {size && (
        <FlatList
          horizontal
          pagingEnabled
          data={urls}
          keyExtractor={(url) => url}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: size.width, offset: size.width * index })}
          renderItem={({ item, index }) => (
            <View style={size}>{renderPage(item, index, size)}</View>
          )}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={handleScroll}
          {...listProps}
        />
      )}
    </View>
  )
}
