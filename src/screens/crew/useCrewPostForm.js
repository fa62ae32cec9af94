import { nanoid } from '@reduxjs/toolkit'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { draftDeleted, draftSaved, selectDraft } from '../../store'
import { addCalendarDays } from '../../tools/dates'
import { useRegionDate } from './useRegionDate'

const DEFAULT_DAYS_AHEAD = 7

function createInitialValues(sourcePost, today) {
  const defaultDate = addCalendarDays(today, DEFAULT_DAYS_AHEAD)
  const keepsDates = sourcePost && !sourcePost.hasEnded
  return {
    type: sourcePost?.type ?? 'seeking-crew',
    title: sourcePost?.title ?? '',
    description: sourcePost?.description ?? '',
    dates: {
      fromDate: keepsDates ? sourcePost.fromDate : defaultDate,
      toDate: keepsDates ? sourcePost.toDate : defaultDate
    },
    port: sourcePost?.port ?? '',
    places: sourcePost?.places ?? 1,
    // Saved with the draft, so that a retry after a restart creates no second post.
    idempotencyKey: nanoid()
  }
}

/** The editor's form. Each change is saved as a draft, which survives a 401 and a restart. */
export function useCrewPostForm(sourcePost) {
  const store = useStore()
  const dispatch = useDispatch()
  const today = useRegionDate()
  const draftKey = `crewPost:${sourcePost?.id ?? 'new'}`
  const hasDraft = useSelector((state) => selectDraft(state, draftKey) !== undefined)
  const form = useForm({
    mode: 'onTouched',
    defaultValues: selectDraft(store.getState(), draftKey) ?? createInitialValues(sourcePost, today)
  })

  useEffect(() => {
    const subscription = form.watch((values) => {
      // The store freezes what it receives, and react-hook-form mutates its own objects.
      dispatch(draftSaved({ key: draftKey, values: { ...values, dates: { ...values.dates } } }))
    })
    return () => subscription.unsubscribe()
  }, [form, dispatch, draftKey])

  return { form, hasDraft, deleteDraft: () => dispatch(draftDeleted(draftKey)) }
}
