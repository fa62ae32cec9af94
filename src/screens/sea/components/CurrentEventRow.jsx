import { useTranslation } from 'react-i18next'

import { useTheme } from '../../../styles'
import { DirectionArrow, Icon, useFormat } from '../../../ui'
import { EventRow } from './EventRow'

export function CurrentEventRow({ event: { type, time, speedKn, dirDeg } }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDirection, formatSpeed, formatTime } = useFormat()

  if (type === 'slack') {
    return (
      <EventRow
        icon={<Icon name="minus" size={16} />}
        name={t('sea.current.slack')}
        time={time}
        label={t('sea.current.slackLabel', { time: formatTime(time) })}
      />
    )
  }
  const [speed, direction] = [formatSpeed(speedKn), formatDirection(dirDeg)]
  return (
    <EventRow
      icon={<DirectionArrow degrees={dirDeg} color={colors.primary} />}
      name={direction}
      time={time}
      value={speed}
      label={t('sea.current.peakLabel', { time: formatTime(time), speed, direction })}
    />
  )
}
