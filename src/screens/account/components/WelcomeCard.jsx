import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Button, Card, Text, useMemberGate } from '../../../ui'
import { IconLine } from './IconLine'
import { WelcomeIllustration } from './WelcomeIllustration'

/** Invites a visitor to sign in, or a signed-in user to finish their profile. */
export function WelcomeCard({ isSignedIn }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { runAsMember } = useMemberGate()
  return (
    <Card style={tw`mx-4 p-0`}>
      <WelcomeIllustration />
      <View style={tw`gap-4 p-4`}>
        <Text variant="headline" role="heading">
          {t('account.welcome.title')}
        </Text>
        <IconLine icon="bell-outline" text={t('account.welcome.alerts')} />
        <IconLine icon="bookmark-outline" text={t('account.welcome.season')} />
        <IconLine icon="account-group-outline" text={t('account.welcome.community')} />
        <View style={tw`gap-2 pt-1`}>
          <Button
            label={t(isSignedIn ? 'account.welcome.finishProfile' : 'common.signIn')}
            onPress={() => runAsMember()}
          />
          <Text variant="small" color="textMuted" style={tw`text-center`}>
            {t(isSignedIn ? 'errors.profile_incomplete' : 'account.welcome.hint')}
          </Text>
        </View>
      </View>
    </Card>
  )
}
