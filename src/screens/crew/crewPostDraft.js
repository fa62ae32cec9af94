// Converts between a crew post, the editor's values and the draft that is kept on the phone.
import { nanoid } from '@reduxjs/toolkit'

import { addCalendarDays } from '../../tools/dates'

const DEFAULT_DAYS_AHEAD = 7

export const getCrewPostDraftKey = (postId) => `crewPost:${postId ?? 'new'}`

/** Returns `{ values, idempotencyKey }` for editing or copying `post`, or for a new post. */
export function createCrewPostDraft(post, today) {
  const defaultDate = addCalendarDays(today, DEFAULT_DAYS_AHEAD)
  const keepsDates = post && !post.hasEnded
  const values = {
    type: post?.type ?? 'seeking-crew',
    title: post?.title ?? '',
    description: post?.description ?? '',
    dates: {
      fromDate: keepsDates ? post.fromDate : defaultDate,
      toDate: keepsDates ? post.toDate : defaultDate
    },
    port: post?.port ?? '',
    places: post?.places ?? 1
  }
  return { values, idempotencyKey: nanoid() }
}

/** Returns the API fields for `values`. */
export function toCrewPostContent({ type, title, description, dates, port, places }) {
  return {
    type,
    title: title.trim(),
    description: description.trim(),
    ...dates,
    port: port.trim(),
    places
  }
}
