import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { INPUT_LIMITS, selectIsOnline } from '../../../store'
import { Button, PhotoField, PhotoUploadHint, SubmitButton, useMemberGate } from '../../../ui'
import { ListingForm } from '../../listings'
import { useAdEditor } from '../useAdEditor'
import { AdFields } from './AdFields'

export function AdForm({ title, ad, onReset }) {
  const { t } = useTranslation()
  const { runAsMember } = useMemberGate()
  const isOnline = useSelector(selectIsOnline)
  const scrollViewRef = useRef(null)
  const editor = useAdEditor(ad, handleInvalid)
  const { uploads, submission, isUnpublished } = editor

  function handleInvalid(errors) {
    // An invalid text field receives the focus, which the category cannot.
    if (errors.category) scrollViewRef.current.scrollTo({ y: 0 })
  }

  const footer = (
    <>
      <PhotoUploadHint uploads={uploads} />
      <SubmitButton
        label={t(isUnpublished ? 'listings.publish' : 'listings.saveChanges')}
        error={submission.error}
        disabled={!uploads.isComplete}
        isLoading={submission.isPending}
        onPress={() => editor.submitForm(isUnpublished)}
      />
    </>
  )

  return (
    <ListingForm
      title={title}
      editor={editor}
      footer={footer}
      scrollViewRef={scrollViewRef}
      onReset={onReset}
    >
      <PhotoField
        uploads={uploads}
        maxCount={INPUT_LIMITS.AdInput.photoUrls.maxItems}
        hint={t(uploads.photos.length > 1 ? 'market.editor.coverHint' : 'market.editor.photoHint')}
      />
      <AdFields control={editor.control} />
      {isUnpublished && (
        <Button
          variant="tonal"
          icon="content-save-outline"
          label={t('market.editor.saveDraft')}
          disabled={!isOnline || !uploads.isComplete || submission.isPending}
          onPress={() => runAsMember(() => editor.submitForm(false))}
        />
      )}
    </ListingForm>
  )
}
