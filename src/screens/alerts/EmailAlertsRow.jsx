import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { preferencesChanged, selectPreferences, selectUser } from '../../store'
import { ListRow, Switch } from '../../ui'

export function EmailAlertsRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const email = useSelector((state) => selectUser(state)?.email)
  const { emailAlertsEnabled } = useSelector(selectPreferences)
  return (
    <ListRow
      icon="email-outline"
      title={t('alerts.email')}
      description={email}
      trailing={
        <Switch
          label={t('alerts.email')}
          value={emailAlertsEnabled}
          onValueChange={(value) => dispatch(preferencesChanged({ emailAlertsEnabled: value }))}
        />
      }
    />
  )
}
