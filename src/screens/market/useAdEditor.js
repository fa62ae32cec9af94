import { useEffect, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { shallowEqual, useDispatch, useStore } from 'react-redux'

import { cacheAd, draftDeleted, draftSaved, saveAd, selectDraft } from '../../store'
import { usePhotoUploads } from '../../ui'
import { createAdDraft, getAdDraftKey, toAdContent } from './adDraft'

const getPhotoIds = (photos) => photos.map((photo) => photo.id)

/** The state of the editor for `ad`, or for a new ad. Every change is kept on the phone. */
export function useAdEditor(ad, { onSaved, onInvalid }) {
  const { language } = useTranslation().i18n
  const dispatch = useDispatch()
  const store = useStore()
  const draftKey = getAdDraftKey(ad?.id)
  const [unchangedDraft] = useState(() => createAdDraft(ad, language))
  const [restoredDraft] = useState(() => selectDraft(store.getState(), draftKey))
  const initialDraft = restoredDraft ?? unchangedDraft
  const { idempotencyKey } = initialDraft

  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: initialDraft.values
  })
  const values = useWatch({ control })
  const uploads = usePhotoUploads(initialDraft.photos)
  const { photos } = uploads
  const [submission, setSubmission] = useState({})
  const hasChanges =
    !shallowEqual(values, unchangedDraft.values) ||
    !shallowEqual(getPhotoIds(photos), getPhotoIds(unchangedDraft.photos))

  useEffect(() => {
    // The store freezes what it receives, and react-hook-form mutates its own objects.
    const draft = { values: { ...values }, photos, idempotencyKey }
    const isDraftNeeded = hasChanges && !submission.isSaved
    dispatch(isDraftNeeded ? draftSaved({ key: draftKey, values: draft }) : draftDeleted(draftKey))
  }, [dispatch, draftKey, hasChanges, idempotencyKey, photos, submission.isSaved, values])

  async function save(validValues, isPublishing) {
    const content = toAdContent(validValues, photos, language)
    Keyboard.dismiss()
    setSubmission({ isPending: true })
    try {
      const savedAd = await dispatch(
        saveAd({ adId: ad?.id, content, isPublishing, idempotencyKey })
      )
      setSubmission({ isSaved: true })
      // The editor may have been closed while the request was pending.
      dispatch(draftDeleted(draftKey))
      dispatch(cacheAd(savedAd, Date.now()))
      onSaved(savedAd, isPublishing)
    } catch (error) {
      uploads.removePurgedPhotos(error)
      setSubmission({ error })
    }
  }

  return {
    control,
    uploads,
    hasChanges,
    isRestored: restoredDraft !== undefined,
    submission,
    submit: (isPublishing) =>
      handleSubmit((validValues) => save(validValues, isPublishing), onInvalid)(),
    deleteDraft: () => dispatch(draftDeleted(draftKey))
  }
}
