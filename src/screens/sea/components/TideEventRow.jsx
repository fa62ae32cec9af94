import { useTranslation } from 'react-i18next'

import { Icon, useFormat } from '../../../ui'
import { EventRow } from './EventRow'

const ICON_BY_TYPE = {
  high: { name: 'arrow-up', color: 'primary' },
  low: { name: 'arrow-down', color: 'accent' }
}

export function TideEventRow({ event: { type, time, heightM } }) {
  const { t } = useTranslation()
  const { formatNumber, formatTime } = useFormat()
  const height = `${formatNumber(heightM, 2)} m`
  return (
    <EventRow
      icon={<Icon size={16} {...ICON_BY_TYPE[type]} />}
      name={t(`sea.tides.${type}.name`)}
      time={time}
      value={height}
      label={t(`sea.tides.${type}.label`, { time: formatTime(time), height })}
    />
  )
}
