import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Icon, Text } from '../../../ui'

export function GuidanceNotice() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View style={tw`flex-row items-center gap-2 bg-notice px-4 py-2.5`}>
      <Icon name="information-outline" size={18} color="onNotice" />
      <Text variant="caption" color="onNotice" maxFontSizeMultiplier={1.4} style={tw`flex-1`}>
        {t('sea.guidance')}
      </Text>
    </View>
  )
}
