import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { preferencesChanged, selectHomeSpotId } from '../../../store'
import { useTheme } from '../../../styles'
import { Card, Icon, Switch, Text } from '../../../ui'

export function HomeSpotCard({ spotId }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const dispatch = useDispatch()
  const isHome = useSelector(selectHomeSpotId) === spotId
  const handleChange = (isOn) => dispatch(preferencesChanged({ homeSpotId: isOn ? spotId : null }))

  return (
    <Card style={tw`flex-row items-center gap-3`}>
      <Icon name={isHome ? 'home' : 'home-outline'} color="primary" />
      <View style={tw`flex-1`}>
        <Text variant="subtitle">{t('wind.home.title')}</Text>
        <Text variant="small" color="textMuted">
          {t('wind.home.message')}
        </Text>
      </View>
      <Switch label={t('wind.home.title')} value={isHome} onValueChange={handleChange} />
    </Card>
  )
}
