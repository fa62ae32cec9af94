import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store'
import { Button, OfflineHint } from '../../../ui'
import { useContactPoster } from '../../messages'

export function ContactButton({ ad }) {
  const { t } = useTranslation()
  const contactPoster = useContactPoster()
  const isOnline = useSelector(selectIsOnline)
  return (
    <>
      <OfflineHint />
      <Button
        icon="message-text-outline"
        label={t('market.contact')}
        disabled={!isOnline}
        onPress={() => contactPoster({ subjectType: 'ad', subjectId: ad.id })}
      />
    </>
  )
}
