import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { preferencesChanged, selectPortId, useWarnings } from '../../store'
import { useTheme, WARNING_LEVEL_COLORS } from '../../styles'
import { isWarningActive, isWarningForPort, listUnexpiredWarnings } from '../../tools/warnings'
import { Icon, Text, Touchable, useClock } from '../../ui'
import { useWarningLabels } from './components/useWarningLabels'

/** The most severe warning that is active anywhere in the region. It opens the Sea tab. */
export function ActiveWarningBanner({ style }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const portId = useSelector(selectPortId)
  const { getTitle, getPeriod } = useWarningLabels()
  const now = useClock()
  const { data } = useWarnings()

  const [warning, ...otherWarnings] = listUnexpiredWarnings(data?.items ?? [], now).filter((item) =>
    isWarningActive(item, now)
  )
  if (!warning) return null

  function handlePress() {
    if (!isWarningForPort(warning, portId)) {
      dispatch(preferencesChanged({ portId: warning.portIds[0] }))
    }
    navigation.popTo('Tabs', { screen: 'Sea' })
  }

  const { fill, text: color } = WARNING_LEVEL_COLORS[warning.level]
  const details = [getPeriod(warning, now)]
  if (otherWarnings.length > 0) details.push(t('sea.warning.more', { count: otherWarnings.length }))
  return (
    <Touchable
      onPress={handlePress}
      style={[
        tw`min-h-12 flex-row items-center gap-3 px-4 py-1.5`,
        { backgroundColor: fill },
        style
      ]}
    >
      <Icon name="alert" size={22} color={color} />
      <View style={tw`flex-1`}>
        <Text variant="smallStrong" numberOfLines={1} style={{ color }}>
          {getTitle(warning)}
        </Text>
        <Text variant="caption" numberOfLines={1} style={{ color }}>
          {details.join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} color={color} />
    </Touchable>
  )
}
