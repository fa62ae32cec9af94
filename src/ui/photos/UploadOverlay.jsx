import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../styles'
import { Tag } from '../Tag'
import { Touchable } from '../Touchable'

/** Covers a photo that is not uploaded yet with its progress, or with a retry button. */
export function UploadOverlay({ number, upload, onRetry }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const overlayStyle = tw`absolute inset-0 justify-end gap-1.5 bg-scrim p-1.5`

  if (upload.status === 'failed') {
    return (
      <Touchable
        aria-label={t('photos.retryUpload', { number })}
        onPress={onRetry}
        style={overlayStyle}
      >
        <Tag tone="error" icon="refresh" label={t('photos.retry')} />
      </Touchable>
    )
  }

  const percent = Math.round((upload.progress ?? 0) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploading', { number })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={overlayStyle}
    >
      <Tag label={upload.status === 'waiting' ? t('photos.waiting') : `${percent}%`} />
      <View style={tw`h-1.5 overflow-hidden rounded-full bg-surface`}>
        <View style={[tw`h-full bg-primary`, { width: `${percent}%` }]} />
      </View>
    </View>
  )
}
