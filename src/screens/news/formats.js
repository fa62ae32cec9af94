import { capitalizeFirst } from '../../tools/text'

const BYTES_PER_MEGABYTE = 1_000_000

const padTwoDigits = (value) => String(value).padStart(2, '0')

/** Formats '0:07', '12:30' or '1:02:03'. */
export function formatPlaybackTime(timeSec) {
  const hours = Math.floor(timeSec / 3600)
  const minutes = Math.floor(timeSec / 60) % 60
  const seconds = padTwoDigits(Math.floor(timeSec) % 60)
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** `format` is the result of `useFormat()`. */
export const formatMegabytes = (byteCount, format) =>
  `${format.formatNumber(byteCount / BYTES_PER_MEGABYTE, 1)} MB`

export const formatIssueMonth = (issueDate, format) =>
  capitalizeFirst(format.formatDate(issueDate, 'LLLL yyyy'))
