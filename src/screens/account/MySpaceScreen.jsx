import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsMember, selectUser } from '../../store'
import { useTheme } from '../../styles'
import { ListRow, Screen, useFormat } from '../../ui'
import { MemberRows } from './components/MemberRows'
import { ProfileHeader } from './components/ProfileHeader'
import { WelcomeCard } from './components/WelcomeCard'

export function MySpaceScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { unitLabel, language } = useFormat()
  const navigation = useNavigation()
  const user = useSelector(selectUser)
  const isMember = useSelector(selectIsMember)
  const scrollRef = useRef(null)
  useScrollToTop(scrollRef)

  return (
    <Screen title={t('tabs.MySpace')}>
      <ScrollView ref={scrollRef} contentContainerStyle={tw`gap-4 py-4`}>
        {isMember ? <ProfileHeader user={user} /> : <WelcomeCard isSignedIn={user !== null} />}
        {isMember && <MemberRows />}
        <View>
          <ListRow
            icon="tune"
            title={t('account.preferences.title')}
            value={`${unitLabel} · ${t(`account.preferences.languages.${language}`)}`}
            onPress={() => navigation.navigate('Preferences')}
          />
          {isMember && (
            <ListRow
              icon="account-cancel-outline"
              title={t('moderation.blocks.title')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          )}
          {user && (
            <ListRow
              icon="shield-account-outline"
              title={t('account.title')}
              onPress={() => navigation.navigate('Account')}
            />
          )}
          <ListRow
            icon="information-outline"
            title={t('account.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </View>
      </ScrollView>
    </Screen>
  )
}
