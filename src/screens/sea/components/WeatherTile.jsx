import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { findWeatherPoint, getSeaState } from '../../../tools/seaState'
import { isForecastOutdated } from '../../../tools/wind'
import { Icon, Text, useFormat } from '../../../ui'
import { Tile } from './Tile'

export function WeatherTile({ query, now }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatAge, formatDirection, formatNumber, formatSpeed } = useFormat()
  const point = findWeatherPoint(query.data?.items ?? [], now)

  function renderWeather({ airTempC, speedKn, dirDeg, waveHeightM, pressureHpa }) {
    const { issuedAt } = query.data
    const isOutdated = isForecastOutdated(issuedAt, now)
    const color = isOutdated ? 'textMuted' : 'text'
    const lines = [
      Math.round(speedKn) === 0
        ? t('sea.weather.calm')
        : t('sea.weather.wind', {
            direction: formatDirection(dirDeg),
            speed: formatSpeed(speedKn, 0)
          }),
      waveHeightM !== null &&
        t('sea.weather.sea', {
          state: t(`sea.weather.seaStates.${getSeaState(waveHeightM)}`),
          height: formatNumber(waveHeightM, 1)
        })
    ]
    return (
      <>
        <View style={tw`flex-row flex-wrap items-center gap-x-1`}>
          <Text variant="numberLarge" color={color}>
            {airTempC === null ? '–' : `${formatNumber(airTempC, 0)}°`}
          </Text>
          <Icon name="thermometer" color={isOutdated ? 'textMuted' : 'primary'} />
          {pressureHpa !== null && (
            <Text variant="numberSmall" color="textMuted">
              {formatNumber(pressureHpa, 0)} hPa
            </Text>
          )}
        </View>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="small" color={color}>
            {line}
          </Text>
        ))}
        <Text
          variant="caption"
          color={isOutdated ? 'accent' : 'textMuted'}
          style={tw`mt-auto pt-1`}
        >
          {t(isOutdated ? 'sea.weather.outdated' : 'sea.weather.issued', {
            age: formatAge(issuedAt, now)
          })}
        </Text>
      </>
    )
  }

  return (
    <Tile title={t('sea.weather.title')} query={query} emptyMessage={t('sea.weather.empty')}>
      {point && renderWeather(point)}
    </Tile>
  )
}
