import { capitalizeFirst } from '../../../tools/text'
import { Text, useClock, useFormat } from '../../../ui'

export function PublicationAge({ publishedAt }) {
  const { formatAge } = useFormat()
  const age = useClock((now) => formatAge(publishedAt, now))
  return (
    <Text variant="small" color="textMuted">
      {capitalizeFirst(age)}
    </Text>
  )
}
