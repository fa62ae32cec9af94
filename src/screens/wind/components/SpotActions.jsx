import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store'
import { useTheme } from '../../../styles'
import { Button, OfflineHint, useMemberGate } from '../../../ui'

export function SpotActions({ spotId }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const { runAsMember } = useMemberGate()
  const isOnline = useSelector(selectIsOnline)
  const openAsMember = (routeName) => runAsMember(() => navigation.navigate(routeName, { spotId }))

  return (
    <>
      <OfflineHint />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="tonal"
          icon="bell-plus-outline"
          label={t('wind.setAlert')}
          disabled={!isOnline}
          onPress={() => openAsMember('AlertEditor')}
          style={tw`grow`}
        />
        <Button
          icon="flag"
          label={t('wind.reportConditions')}
          disabled={!isOnline}
          onPress={() => openAsMember('ReportConditions')}
          style={tw`grow`}
        />
      </View>
    </>
  )
}
