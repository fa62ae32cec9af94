// Messages that the server has not acknowledged: `{ idempotencyKey, threadId, text, errorCode }`.
// They are stored as a draft, so they survive leaving the screen, a restart and a 401.
import { nanoid } from '@reduxjs/toolkit'

import { addMessageToHistory, draftSaved, selectDraft } from '../../store'

const OUTBOX_DRAFT_KEY = 'messageOutbox'
const EMPTY_OUTBOX = []

export const selectOutbox = (state) => selectDraft(state, OUTBOX_DRAFT_KEY) ?? EMPTY_OUTBOX

const updateOutbox = (getNextOutbox) => (dispatch, getState) =>
  dispatch(draftSaved({ key: OUTBOX_DRAFT_KEY, values: getNextOutbox(selectOutbox(getState())) }))

export const deleteOutgoingMessage = (idempotencyKey) =>
  updateOutbox((outbox) => outbox.filter((entry) => entry.idempotencyKey !== idempotencyKey))

export const markOutgoingMessageFailed = (idempotencyKey, errorCode) =>
  updateOutbox((outbox) =>
    outbox.map((entry) =>
      entry.idempotencyKey === idempotencyKey ? { ...entry, errorCode } : entry
    )
  )

const transmitMessage = (connection, entry) => async (dispatch) => {
  const { idempotencyKey, threadId, text } = entry
  try {
    const { message } = await connection.request('message:send', { threadId, text, idempotencyKey })
    // A refusal has no `message`, and its reason arrives as `message:error`.
    if (!message) return
    dispatch(addMessageToHistory(message))
    dispatch(deleteOutgoingMessage(idempotencyKey))
  } catch {
    // After a disconnection the entry stays pending, and the next connection sends it.
    if (connection.isConnected()) dispatch(markOutgoingMessageFailed(idempotencyKey, 'timeout'))
  }
}

/** Sends a new message, or retries a failed one when `idempotencyKey` is given. */
export const sendOutgoingMessage =
  (connection, { threadId, text, idempotencyKey = nanoid() }) =>
  (dispatch) => {
    const entry = { idempotencyKey, threadId, text, errorCode: null }
    dispatch(deleteOutgoingMessage(idempotencyKey))
    dispatch(updateOutbox((outbox) => [...outbox, entry]))
    dispatch(transmitMessage(connection, entry))
  }

export const sendPendingMessages = (connection) => (dispatch, getState) => {
  for (const entry of selectOutbox(getState())) {
    if (!entry.errorCode) dispatch(transmitMessage(connection, entry))
  }
}
