import { useTranslation } from 'react-i18next'

import { Screen, SignedOutState } from '../../../ui'

export function SignedOutMessages() {
  const { t } = useTranslation()
  return (
    <Screen title={t('messages.title')}>
      <SignedOutState
        icon="message-text-outline"
        title={t('messages.signedOutTitle')}
        message={t('messages.signedOutMessage')}
      />
    </Screen>
  )
}
