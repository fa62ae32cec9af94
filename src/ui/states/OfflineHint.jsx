import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store'
import { useTheme } from '../../styles'
import { Text } from '../Text'

/** Explains, while offline, why the posting buttons next to it are disabled. */
export function OfflineHint({ style }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isOnline = useSelector(selectIsOnline)
  if (isOnline) return null
  return (
    <Text variant="small" color="textMuted" style={[tw`text-center`, style]}>
      {t('states.postingOffline')}
    </Text>
  )
}
