import { MINUTE_MS, toCalendarDate, toTimestamp } from '../../tools/dates'

const GROUP_INTERVAL_MS = 5 * MINUTE_MS

function isSameGroup(message, previousMessage) {
  return (
    message.senderId === previousMessage?.senderId &&
    toTimestamp(message.sentAt) - toTimestamp(previousMessage.sentAt) < GROUP_INTERVAL_MS
  )
}

/**
 * Returns the rows of a conversation, newest first: the unacknowledged `outbox` entries of
 * `thread`, then the stored `messages`. A stored message keeps the row key of its outbox entry.
 */
export function buildMessageRows({ thread, messages, outbox, timeZone }) {
  const storedRows = messages.map((message, index) => {
    const previousMessage = messages[index + 1]
    const isOwn = message.senderId !== thread.peer.id
    return {
      key: (isOwn && message.idempotencyKey) || message.id,
      message,
      isOwn,
      startsGroup: !isSameGroup(message, previousMessage),
      startsDay:
        !previousMessage ||
        toCalendarDate(previousMessage.sentAt, timeZone) !==
          toCalendarDate(message.sentAt, timeZone)
    }
  })

  const storedKeys = new Set(storedRows.map((row) => row.key))
  const outgoingRows = outbox
    .filter((entry) => entry.threadId === thread.id && !storedKeys.has(entry.idempotencyKey))
    .map((entry) => ({ key: entry.idempotencyKey, message: entry, isOwn: true, startsGroup: true }))
  return [...outgoingRows.reverse(), ...storedRows]
}
