import { ActivityIndicator } from 'react-native'

import { useTheme } from '../../styles'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { Touchable } from '../Touchable'

export function AddPhotoTile({ label, isWide, isBusy, onPress }) {
  const { tw, colors } = useTheme()
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={tw.style(
        'items-center justify-center gap-1 rounded-thumbnail p-1',
        'border border-dashed border-primary bg-surface',
        isWide ? 'min-h-24' : 'aspect-square'
      )}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} style={tw`h-7`} />
      ) : (
        <Icon name="camera-plus-outline" size={28} color="primary" />
      )}
      <Text
        variant="smallStrong"
        color="primary"
        maxFontSizeMultiplier={1.3}
        style={tw`text-center`}
      >
        {label}
      </Text>
    </Touchable>
  )
}
