import { useTranslation } from 'react-i18next'

import { getCurrent, isWindAgainstCurrent } from '../../../tools/currents'
import { findWeatherPoint } from '../../../tools/seaState'
import { isReadingOutdated } from '../../../tools/wind'
import { Notice, useFormat } from '../../../ui'

/** Uses the port's live reading while it is recent, and the forecast otherwise. */
export function SteepSeaNotice({ port, weather, curve, now }) {
  const { t } = useTranslation()
  const { formatDirection, formatSpeed } = useFormat()
  const reading = port.latestReading
  const isMeasured = Boolean(reading) && !isReadingOutdated(reading.time, now)
  const wind = isMeasured ? reading : findWeatherPoint(weather?.items ?? [], now)
  if (!isWindAgainstCurrent(wind, getCurrent(curve, now))) return null

  const message = t(isMeasured ? 'sea.steepSea.measured' : 'sea.steepSea.forecast', {
    speed: formatSpeed(wind.speedKn, 0),
    direction: formatDirection(wind.dirDeg)
  })
  return <Notice icon="waves-arrow-up" message={message} />
}
