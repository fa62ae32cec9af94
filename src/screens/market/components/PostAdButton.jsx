import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store'
import { FloatingButton, useMemberGate } from '../../../ui'

export function PostAdButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { runAsMember } = useMemberGate()
  const isOnline = useSelector(selectIsOnline)
  return (
    <FloatingButton
      label={t('market.post')}
      disabled={!isOnline}
      onPress={() => runAsMember(() => navigation.navigate('AdEditor'))}
    />
  )
}
