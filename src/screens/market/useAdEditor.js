import { useMemo } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { shallowEqual } from 'react-redux'

import { saveAd } from '../../store'
import { usePhotoUploads } from '../../ui'
import { useInitialDraft, useListingEditor } from '../listings'
import { createAdDraft, getAdDraftKey, toAdContent } from './adDraft'

const getPhotoIds = (photos) => photos.map((photo) => photo.id)

/** The state of the editor for `ad`, or for a new ad. Every change is kept on the phone. */
export function useAdEditor(ad, onInvalid) {
  const { t, i18n } = useTranslation()
  const draftKey = getAdDraftKey(ad?.id)
  const { unchangedDraft, initialDraft, isRestored } = useInitialDraft(draftKey, () =>
    createAdDraft(ad, i18n.language)
  )
  const { idempotencyKey } = initialDraft

  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: initialDraft.values
  })
  const values = useWatch({ control })
  const uploads = usePhotoUploads(initialDraft.photos)
  const { photos } = uploads
  // The store freezes what it receives, and react-hook-form mutates its own objects.
  const draft = useMemo(
    () => ({ values: { ...values }, photos, idempotencyKey }),
    [values, photos, idempotencyKey]
  )
  const editor = useListingEditor({
    draftKey,
    draft,
    hasChanges:
      !shallowEqual(values, unchangedDraft.values) ||
      !shallowEqual(getPhotoIds(photos), getPhotoIds(unchangedDraft.photos)),
    isEditing: ad !== undefined,
    getDetailRoute: ({ id }) => ['Ad', { adId: id }]
  })
  const isUnpublished = !ad || ad.status === 'draft'

  function saveValues(validValues, isPublishing) {
    const content = toAdContent(validValues, photos, i18n.language)
    const savedMessageKey = isUnpublished ? 'market.done.saveDraft' : 'listings.changesSaved'
    return editor.saveListing(saveAd({ adId: ad?.id, content, isPublishing, idempotencyKey }), {
      successMessage: t(isPublishing ? 'market.done.publish' : savedMessageKey),
      onError: uploads.removePurgedPhotos
    })
  }

  return {
    ...editor,
    control,
    uploads,
    isRestored,
    isUnpublished,
    submitForm: (isPublishing) =>
      handleSubmit((validValues) => saveValues(validValues, isPublishing), onInvalid)()
  }
}
