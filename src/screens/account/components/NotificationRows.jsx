import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { preferencesChanged, selectPreferences } from '../../../store'
import { ListRow, SectionTitle, Switch } from '../../../ui'
import { EmailAlertsRow, PushStatusNotice } from '../../alerts'

export function NotificationRows() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { notificationsEnabled } = useSelector(selectPreferences)
  const title = t('account.preferences.push')
  const handleChange = (value) => dispatch(preferencesChanged({ notificationsEnabled: value }))

  return (
    <>
      <SectionTitle>{t('account.preferences.notificationsSection')}</SectionTitle>
      {notificationsEnabled && <PushStatusNotice />}
      <ListRow
        icon="bell-outline"
        title={title}
        description={t('account.preferences.pushHint')}
        trailing={
          <Switch label={title} value={notificationsEnabled} onValueChange={handleChange} />
        }
      />
      <EmailAlertsRow />
    </>
  )
}
