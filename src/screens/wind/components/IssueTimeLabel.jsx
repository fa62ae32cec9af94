import { useTheme } from '../../../styles'
import { isForecastOutdated } from '../../../tools/wind'
import { Text, useClock } from '../../../ui'
import { useWindText } from './useWindText'

export function IssueTimeLabel({ issuedAt, ...textProps }) {
  const { tw } = useTheme()
  const { formatIssueTime } = useWindText()
  const now = useClock()
  const isOutdated = isForecastOutdated(issuedAt, now)
  return (
    <Text
      variant="caption"
      color={isOutdated ? 'onNotice' : 'textMuted'}
      style={tw.style('shrink', isOutdated && 'rounded-md bg-notice px-1.5 font-body-medium')}
      {...textProps}
    >
      {formatIssueTime(issuedAt, now)}
    </Text>
  )
}
