import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SubmitButton } from '../../../ui'
import { useContactPoster } from '../../messages'

export function ContactButton({ post }) {
  const { t } = useTranslation()
  const contactPoster = useContactPoster()
  const [isOpening, setIsOpening] = useState(false)

  async function handlePress() {
    setIsOpening(true)
    await contactPoster({ subjectType: 'crew', subjectId: post.id })
    setIsOpening(false)
  }

  return (
    <SubmitButton
      label={t('crew.detail.contact')}
      icon="message-text-outline"
      isLoading={isOpening}
      onPress={handlePress}
    />
  )
}
