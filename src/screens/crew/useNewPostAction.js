import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store'
import { useMemberGate } from '../../ui'

/** Returns the Button props that open the editor for a new post. */
export function useNewPostAction() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { runAsMember } = useMemberGate()
  const isOnline = useSelector(selectIsOnline)
  return {
    label: t('crew.newPost'),
    icon: 'plus',
    disabled: !isOnline,
    onPress: () => runAsMember(() => navigation.navigate('CrewPostEditor'))
  }
}
