import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, Icon, Text } from '../../../ui'

export function NoStationCard() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Card style={tw`flex-row items-center gap-4`}>
      <View style={tw`h-14 w-14 items-center justify-center rounded-full bg-primary-container`}>
        <Icon name="windsock" size={28} color="onPrimaryContainer" />
      </View>
      <View style={tw`flex-1`}>
        <Text variant="subtitle" role="heading">
          {t('wind.live.noStationTitle')}
        </Text>
        <Text variant="small" color="textMuted">
          {t('wind.live.noStationMessage')}
        </Text>
      </View>
    </Card>
  )
}
