import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHomeSpotId } from '../../../store'
import { useTheme } from '../../../styles'
import { Icon, Text, Touchable } from '../../../ui'

/**
 * `description` replaces the row's content for screen readers. `children` go below the text.
 * A press opens the spot, with its forecast on `date` if there is one.
 */
export function SpotRow({ spot, date, summary, description, pill, children }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const isHome = useSelector((state) => selectHomeSpotId(state) === spot.id)
  const uses = spot.sports.map((sport) => t(`sports.${sport}`))

  return (
    <Touchable
      aria-label={`${spot.name}, ${description}`}
      accessibilityHint={t('wind.openSpotHint')}
      onPress={() => navigation.navigate('Spot', { spotId: spot.id, date })}
      style={tw`gap-2 border-b border-divider bg-surface px-4 py-3`}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          {!children && (
            <Text variant="overline" color="accent">
              {uses.length > 0 ? uses.join(' · ') : t(`wind.kinds.${spot.kind}`)}
            </Text>
          )}
          <View style={tw`flex-row items-center gap-1.5`}>
            <Text variant="subtitle" style={tw`shrink`}>
              {spot.name}
            </Text>
            {isHome && <Icon name="home" size={16} color="primary" />}
          </View>
          <Text variant="small" color="textMuted">
            {summary}
          </Text>
        </View>
        {pill}
      </View>
      {children}
    </Touchable>
  )
}
