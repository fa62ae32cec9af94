import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services'
import { eventsApi } from '../../../store'
import { Button, useFeedback, useMemberGate } from '../../../ui'

export function ExportSeasonButton() {
  const { t } = useTranslation()
  const { sharing } = useServices()
  const { showError } = useFeedback()
  const { runAsMember } = useMemberGate()
  const [fetchCalendar, { isFetching }] = eventsApi.endpoints.exportSeason.useLazyQuery()

  async function shareCalendar() {
    const text = await fetchCalendar().unwrap()
    const fileName = t('schedule.season.fileName')
    await sharing.shareTextFile({ fileName, mimeType: 'text/calendar', text })
  }

  return (
    <Button
      variant="tonal"
      icon="calendar-export"
      label={t('schedule.season.export')}
      isLoading={isFetching}
      onPress={() => runAsMember(() => shareCalendar().catch(showError))}
    />
  )
}
