import { Image, View } from 'react-native'

import { useTheme } from '../styles'
import { Icon } from './Icon'

/** Reserves the size given in `style`, and shows `icon` until, or unless, the image loads. */
export function Picture({ url, label, icon = 'image-outline', style, children }) {
  const { tw } = useTheme()
  return (
    <View style={[tw`items-center justify-center overflow-hidden bg-surface-variant`, style]}>
      <Icon name={icon} size={28} style={tw`opacity-40`} />
      {Boolean(url) && (
        // The key stops a recycled list cell from showing the previous item's image.
        <Image key={url} source={{ uri: url }} alt={label} style={tw`absolute inset-0`} />
      )}
      {children}
    </View>
  )
}
