import { useState } from 'react'
import { View } from 'react-native'

import { useTheme, WARNING_LEVEL_COLORS } from '../../../styles'
import { getWarningTexts, isWarningActive } from '../../../tools/warnings'
import { Icon, Text, Touchable, useFormat } from '../../../ui'
import { useWarningLabels } from './useWarningLabels'

/** Filled while the warning is active, outlined before. A press reveals the whole text. */
export function WarningCard({ warning, now }) {
  const { tw, colors } = useTheme()
  const { language } = useFormat()
  const { getTitle, getPeriod } = useWarningLabels()
  const [isExpanded, setIsExpanded] = useState(false)

  const isActive = isWarningActive(warning, now)
  const levelColors = WARNING_LEVEL_COLORS[warning.level]
  const color = isActive ? levelColors.text : colors.text
  const backgroundColor = isActive ? levelColors.fill : colors.surface
  const { text } = getWarningTexts(warning, language)
  const lineCount = isExpanded ? undefined : 2

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[
        tw`gap-2 rounded-card border-2 px-3.5 py-2.5`,
        { backgroundColor, borderColor: levelColors.fill }
      ]}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <Icon name={isActive ? 'alert' : 'clock-alert-outline'} size={26} color={color} />
        <View style={tw`flex-1`}>
          <Text variant="small" numberOfLines={lineCount} style={[tw`font-body-bold`, { color }]}>
            {getTitle(warning)}
          </Text>
          <Text variant="small" style={{ color }}>
            {getPeriod(warning, now)}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={color} />
      </View>
      {Boolean(text) && (
        <Text variant="small" numberOfLines={lineCount} style={{ color }}>
          {text}
        </Text>
      )}
      {isExpanded && Boolean(warning.area) && (
        <View style={tw`flex-row gap-1`}>
          <Icon name="map-marker-outline" size={18} color={color} />
          <Text variant="smallStrong" style={[tw`flex-1`, { color }]}>
            {warning.area}
          </Text>
        </View>
      )}
    </Touchable>
  )
}
