import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '../../../styles'
import { IconButton, Text } from '../../../ui'
import { FavouriteButton } from './FavouriteButton'

/** The overlay of the player: a title bar, centred `children` and a `footer`, inside the safe area. */
export function PlayerFrame({ video, footer, children }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <View pointerEvents="box-none" style={tw`absolute inset-0 justify-between`}>
      <View pointerEvents="box-none" style={tw`absolute inset-0 items-center justify-center`}>
        {children}
      </View>
      <View style={[tw`bg-scrim`, sideInsets, { paddingTop: insets.top }]}>
        <View style={tw`flex-row items-center gap-2 p-1`}>
          <IconButton
            icon="close"
            color="text"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
          {video && (
            <>
              <Text variant="title" role="heading" numberOfLines={2} style={tw`flex-1`}>
                {video.title}
              </Text>
              <FavouriteButton itemType="video" itemId={video.id} color="text" />
            </>
          )}
        </View>
      </View>
      {footer && (
        <View style={[tw`bg-scrim`, sideInsets, { paddingBottom: insets.bottom }]}>{footer}</View>
      )}
    </View>
  )
}
