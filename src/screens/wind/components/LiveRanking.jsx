import { useTheme } from '../../../styles'
import { isReadingOutdated, sortSpotsByLiveWind } from '../../../tools/wind'
import { QueryList, useClock, WindPill } from '../../../ui'
import { SpotRow } from './SpotRow'
import { useWindText } from './useWindText'

export function LiveRanking({ spots, ...listProps }) {
  const { tw } = useTheme()
  const { describeReading, summarizeReading } = useWindText()
  const now = useClock()

  function renderSpot({ item: spot }) {
    const reading = spot.latestReading
    const isOutdated = reading !== null && isReadingOutdated(reading.time, now)
    return (
      <SpotRow
        spot={spot}
        summary={summarizeReading(reading, now)}
        description={describeReading(reading, isOutdated)}
        pill={
          <WindPill
            speedKn={reading?.speedKn}
            dirDeg={reading?.dirDeg}
            isOutdated={isOutdated}
            style={tw`min-w-17 py-1`}
          />
        }
      />
    )
  }

  return (
    <QueryList items={sortSpotsByLiveWind(spots, now)} renderItem={renderSpot} {...listProps} />
  )
}
