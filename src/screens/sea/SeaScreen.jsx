import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useDispatch } from 'react-redux'

import {
  filterPorts,
  preferencesChanged,
  usePortCurrent,
  usePortTides,
  usePortWeather,
  useSpots,
  useWarnings
} from '../../store'
import { useTheme } from '../../styles'
import {
  Button,
  ChipGroup,
  EmptyState,
  QueryView,
  Screen,
  useClock,
  useRefreshControl
} from '../../ui'
import { CurrentCard } from './components/CurrentCard'
import { CurrentTile } from './components/CurrentTile'
import { GuidanceNotice } from './components/GuidanceNotice'
import { SeaSkeleton } from './components/SeaSkeleton'
import { SteepSeaNotice } from './components/SteepSeaNotice'
import { TideCard } from './components/TideCard'
import { useCurrentTable } from './components/useCurrentTable'
import { useSelectedPort } from './components/useSelectedPort'
import { WarningList } from './components/WarningList'
import { WeatherTile } from './components/WeatherTile'

export function SeaScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const now = useClock()

  const spotsQuery = useSpots()
  const ports = filterPorts(spotsQuery.data ?? [])
  const port = useSelectedPort(spotsQuery.data ?? [])
  const warningsQuery = useWarnings()
  const weatherQuery = usePortWeather(port?.id)
  const currentQuery = usePortCurrent(port?.id)
  const tidesQuery = usePortTides(port?.id)
  const currentTable = useCurrentTable(currentQuery.data)

  const queries = [warningsQuery, weatherQuery, currentQuery, tidesQuery, spotsQuery]
  const refreshControl = useRefreshControl(...queries)

  return (
    <Screen title={t('tabs.Sea')} query={queries.find(({ error }) => error) ?? warningsQuery}>
      <GuidanceNotice />
      {port && (
        <ChipGroup
          label={t('sea.port')}
          options={ports.map(({ id, name }) => ({ value: id, label: name }))}
          value={port.id}
          onChange={(portId) => dispatch(preferencesChanged({ portId }))}
        />
      )}
      <ScrollView refreshControl={refreshControl} contentContainerStyle={tw`grow px-4 pb-4`}>
        <QueryView query={spotsQuery} skeleton={<SeaSkeleton />}>
          {() =>
            port ? (
              <View style={tw`gap-3`}>
                <WarningList query={warningsQuery} port={port} now={now} />
                <View style={tw`flex-row gap-3`}>
                  <WeatherTile query={weatherQuery} now={now} />
                  <CurrentTile query={currentQuery} table={currentTable} now={now} />
                </View>
                <SteepSeaNotice
                  port={port}
                  weather={weatherQuery.data}
                  curve={currentTable.curve}
                  now={now}
                />
                <CurrentCard query={currentQuery} table={currentTable} now={now} />
                <TideCard query={tidesQuery} now={now} />
                <Button
                  variant="tonal"
                  icon="calendar-week"
                  label={t('sea.week.open')}
                  onPress={() => navigation.navigate('SeaWeek', { portId: port.id })}
                />
              </View>
            ) : (
              <EmptyState
                icon="anchor"
                title={t('sea.noPorts.title')}
                message={t('sea.noPorts.message')}
                action={{ label: t('common.retry'), onPress: () => spotsQuery.refetch() }}
              />
            )
          }
        </QueryView>
      </ScrollView>
    </Screen>
  )
}
