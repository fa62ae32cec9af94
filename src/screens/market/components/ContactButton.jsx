import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store'
import { Button, OfflineHint } from '../../../ui'
import { useContactPoster } from '../../messages'

export function ContactButton({ ad }) {
  const { t } = useTranslation()
  const contactPoster = useContactPoster()
  const isOnline = useSelector(selectIsOnline)
  const [isOpening, setIsOpening] = useState(false)

  async function handleContact() {
    setIsOpening(true)
    await contactPoster({ subjectType: 'ad', subjectId: ad.id })
    setIsOpening(false)
  }

  return (
    <>
      <OfflineHint />
      <Button
        icon="message-text-outline"
        label={t('market.contact')}
        disabled={!isOnline}
        isLoading={isOpening}
        onPress={handleContact}
      />
    </>
  )
}
