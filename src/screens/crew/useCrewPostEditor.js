import { useMemo } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { shallowEqual } from 'react-redux'

import { saveCrewPost } from '../../store'
import { useInitialDraft, useListingEditor } from '../listings'
import { createCrewPostDraft, getCrewPostDraftKey, toCrewPostContent } from './crewPostDraft'
import { useRegionDate } from './useRegionDate'

/** The state of the editor for `sourcePost`, a copy of it, or a new post without it. */
export function useCrewPostEditor(sourcePost, isEditing) {
  const { t } = useTranslation()
  const today = useRegionDate()
  const draftKey = getCrewPostDraftKey(sourcePost?.id)
  const { unchangedDraft, initialDraft, isRestored } = useInitialDraft(draftKey, () =>
    createCrewPostDraft(sourcePost, today)
  )
  const { idempotencyKey } = initialDraft

  const form = useForm({ mode: 'onTouched', defaultValues: initialDraft.values })
  const values = useWatch({ control: form.control })
  // The store freezes what it receives, and react-hook-form mutates its own objects.
  const draft = useMemo(
    () => ({ values: { ...values, dates: { ...values.dates } }, idempotencyKey }),
    [values, idempotencyKey]
  )
  const editor = useListingEditor({
    draftKey,
    draft,
    hasChanges: !shallowEqual(toCrewPostContent(values), toCrewPostContent(unchangedDraft.values)),
    isEditing,
    getDetailRoute: ({ id }) => ['CrewPost', { postId: id }]
  })

  function saveValues(validValues) {
    const postId = isEditing ? sourcePost.id : undefined
    const content = toCrewPostContent(validValues)
    return editor.saveListing(saveCrewPost({ postId, content, idempotencyKey }), {
      successMessage: t(isEditing ? 'listings.changesSaved' : 'crew.editor.published')
    })
  }

  return { ...editor, form, values, isRestored, submitForm: () => form.handleSubmit(saveValues)() }
}
