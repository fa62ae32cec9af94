import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { preferencesChanged, selectPreferences } from '../../../store'
import { ListRow, SectionTitle, Switch } from '../../../ui'

export function NotificationRows() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const preferences = useSelector(selectPreferences)

  function renderSwitchRow(key, icon) {
    const title = t(`account.preferences.${key}`)
    const handleChange = (isEnabled) => dispatch(preferencesChanged({ [key]: isEnabled }))
    return (
      <ListRow
        icon={icon}
        title={title}
        description={t(`account.preferences.${key}Hint`)}
        trailing={<Switch label={title} value={preferences[key]} onValueChange={handleChange} />}
      />
    )
  }

  return (
    <>
      <SectionTitle>{t('account.preferences.notificationsSection')}</SectionTitle>
      {renderSwitchRow('notificationsEnabled', 'bell-outline')}
      {renderSwitchRow('emailAlertsEnabled', 'email-outline')}
    </>
  )
}
