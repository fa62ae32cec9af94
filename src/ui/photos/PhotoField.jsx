import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { useServices } from '../../services'
import { useTheme } from '../../styles'
import { FieldMessage } from '../forms/FieldMessage'
import { useFormat } from '../hooks/useFormat'
import { OptionSheet } from '../overlays/OptionSheet'
import { AddPhotoTile } from './AddPhotoTile'
import { PhotoTile } from './PhotoTile'
import { PickFailureNotice } from './PickFailureNotice'

/** Picks up to `maxCount` photos into `uploads`, the result of `usePhotoUploads`. */
export function PhotoField({ uploads, maxCount, hint }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatError } = useFormat()
  const { photos: photoService } = useServices()
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false)
  const [isPicking, setIsPicking] = useState(false)
  const [pickFailure, setPickFailure] = useState(null)
  const { photos } = uploads
  const remainingCount = maxCount - photos.length
  const hasCover = maxCount > 1
  const cellStyle = tw`w-1/3 p-1`

  function handleAdd() {
    Keyboard.dismiss()
    setIsSourceSheetOpen(true)
  }

  async function handleSourceSelect(source) {
    setPickFailure(null)
    setIsPicking(true)
    const { uris, failure } = await (source === 'camera'
      ? photoService.takePhoto()
      : photoService.pickPhotos(remainingCount))
    setIsPicking(false)
    // The picker of Android 12 and older can ignore the limit.
    uploads.addPhotos(uris.slice(0, remainingCount))
    if (failure) setPickFailure({ source, failure })
  }

  return (
    <View>
      <View style={tw`-m-1 flex-row flex-wrap`}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={cellStyle}>
            <PhotoTile
              photo={photo}
              number={index + 1}
              upload={uploads.getUpload(photo)}
              isCover={hasCover && index === 0}
              onMakeCover={index > 0 ? () => uploads.movePhotoToFront(photo.id) : undefined}
              onRetry={() => uploads.retryUpload(photo.id)}
              onRemove={() => uploads.removePhoto(photo.id)}
            />
          </View>
        ))}
        {remainingCount > 0 && (
          <View style={[cellStyle, photos.length === 0 && tw`w-full`]}>
            <AddPhotoTile
              label={t('photos.add', { count: maxCount })}
              isWide={photos.length === 0}
              isBusy={isPicking}
              onPress={handleAdd}
            />
          </View>
        )}
      </View>
      <FieldMessage
        error={uploads.error && formatError(uploads.error)}
        hint={hint}
        counter={hasCover && `${photos.length}/${maxCount}`}
      />
      {pickFailure && <PickFailureNotice {...pickFailure} />}
      <OptionSheet
        isVisible={isSourceSheetOpen}
        title={t('photos.add', { count: maxCount })}
        options={[
          { value: 'camera', icon: 'camera-outline', label: t('photos.takePhoto') },
          { value: 'library', icon: 'image-multiple-outline', label: t('photos.chooseFromLibrary') }
        ]}
        onSelect={handleSourceSelect}
        onDismiss={() => setIsSourceSheetOpen(false)}
      />
    </View>
  )
}
