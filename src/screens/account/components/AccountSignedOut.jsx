import { useTranslation } from 'react-i18next'

import { Screen, SignedOutState } from '../../../ui'

export function AccountSignedOut(screenProps) {
  const { t } = useTranslation()
  return (
    <Screen {...screenProps}>
      <SignedOutState
        icon="shield-account-outline"
        title={t('account.signedOutTitle')}
        message={t('account.signedOutMessage')}
      />
    </Screen>
  )
}
