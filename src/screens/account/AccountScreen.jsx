import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectUser, signOut } from '../../store'
import { useTheme } from '../../styles'
import { ListRow, Screen, useFeedback, useMemberGate } from '../../ui'
import { AccountSignedOut } from './components/AccountSignedOut'
import { ProfileHeader } from './components/ProfileHeader'

export function AccountScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { askConfirmation, showMessage } = useFeedback()
  const { runAsMember } = useMemberGate()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const user = useSelector(selectUser)
  if (!user) return <AccountSignedOut title={t('account.title')} />

  async function handleSignOut() {
    const isConfirmed = await askConfirmation({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut')
    })
    if (!isConfirmed) return
    navigation.popTo('Tabs', { screen: 'MySpace' })
    await dispatch(signOut())
    showMessage(t('account.signedOut'))
  }

  return (
    <Screen title={t('account.title')}>
      <ScrollView contentContainerStyle={tw`gap-4 py-4`}>
        <ProfileHeader user={user} />
        <View>
          <ListRow
            icon="account-edit-outline"
            title={t('account.name')}
            description={user.displayName}
            onPress={() => runAsMember(() => navigation.navigate('EditName'))}
          />
          <ListRow icon="email-outline" title={t('account.email')} description={user.email} />
        </View>
        <ListRow
          icon="logout"
          title={t('account.signOut')}
          trailing={null}
          onPress={handleSignOut}
        />
        <ListRow
          isDestructive
          icon="delete-outline"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScrollView>
    </Screen>
  )
}
