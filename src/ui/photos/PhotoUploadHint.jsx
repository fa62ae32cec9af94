import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store'
import { useTheme } from '../../styles'
import { Text } from '../Text'

/** Explains why a form's submit button waits for `uploads`. */
export function PhotoUploadHint({ uploads }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isOnline = useSelector(selectIsOnline)
  if (uploads.isComplete || !isOnline) return null
  return (
    <Text
      variant="small"
      color={uploads.error ? 'error' : 'textMuted'}
      aria-live="polite"
      style={tw`text-center`}
    >
      {uploads.error
        ? t('photos.resolveFailures')
        : t('photos.uploadingCount', { count: uploads.photos.filter(({ url }) => !url).length })}
    </Text>
  )
}
