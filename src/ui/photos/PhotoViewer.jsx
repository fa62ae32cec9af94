import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ThemeContext, THEMES } from '../../styles'
import { IconButton } from '../IconButton'
import { Text } from '../Text'
import { PhotoPager } from './PhotoPager'
import { ZoomablePhoto } from './ZoomablePhoto'

/** Shows photos full screen, in the dark theme, with swipe, pinch and double-tap zoom. */
export function PhotoViewer({ urls, initialIndex = 0, onClose }) {
  const { t } = useTranslation()
  const { tw } = THEMES.dark
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const pagerRef = useRef(null)
  const [visibleIndex, setVisibleIndex] = useState(initialIndex)
  const [isZoomed, setIsZoomed] = useState(false)

  function showPhoto(index) {
    setIsZoomed(false)
    pagerRef.current.scrollToIndex({ index, animated: !isMotionReduced })
  }

  const renderPage = (url, index, size) => (
    <ZoomablePhoto
      url={url}
      label={t('photos.numbered', { number: index + 1 })}
      size={size}
      isZoomed={isZoomed && index === visibleIndex}
      onZoomChange={setIsZoomed}
    />
  )

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeContext value={THEMES.dark}>
        <GestureHandlerRootView
          style={[
            tw`flex-1 bg-background`,
            { paddingTop: insets.top, paddingBottom: insets.bottom }
          ]}
        >
          <View style={tw`h-14 justify-center px-1`}>
            <IconButton icon="close" color="text" label={t('common.close')} onPress={onClose} />
          </View>
          <PhotoPager
            ref={pagerRef}
            urls={urls}
            initialIndex={initialIndex}
            scrollEnabled={!isZoomed}
            onIndexChange={setVisibleIndex}
            renderPage={renderPage}
          />
          <View style={tw`h-14 flex-row items-center justify-center gap-4`}>
            {urls.length > 1 && (
              <>
                <IconButton
                  icon="chevron-left"
                  color="text"
                  label={t('photos.previous')}
                  disabled={visibleIndex === 0}
                  onPress={() => showPhoto(visibleIndex - 1)}
                />
                <Text variant="number">{`${visibleIndex + 1} / ${urls.length}`}</Text>
                <IconButton
                  icon="chevron-right"
                  color="text"
                  label={t('photos.next')}
                  disabled={visibleIndex === urls.length - 1}
                  onPress={() => showPhoto(visibleIndex + 1)}
                />
              </>
            )}
          </View>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  )
}
