import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSelector } from 'react-redux'

import { version } from '../../../package.json'
import { selectRegion } from '../../store'
import { useTheme } from '../../styles'
import { Icon, ListRow, Screen, SectionTitle, Text } from '../../ui'
import { useOpenLink } from '../news'
import { AppIcon } from './components/AppIcon'
import { useOpenPublicPage } from './useOpenPublicPage'

export function AboutScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const openLink = useOpenLink()
  const openPublicPage = useOpenPublicPage()
  const navigation = useNavigation()
  const region = useSelector(selectRegion)
  const linkProps = { role: 'link', trailing: <Icon name="open-in-new" size={20} /> }

  return (
    <Screen title={t('account.about.title')}>
      <ScrollView contentContainerStyle={tw`pb-4`}>
        <View style={tw`items-center gap-1 px-8 pb-2 pt-6`}>
          <AppIcon />
          <Text variant="display" style={tw`pt-2`}>
            {t('common.appName')}
          </Text>
          <Text color="textMuted" style={tw`text-center`}>
            {t('account.about.tagline')}
          </Text>
          <Text variant="small" color="textMuted" style={tw`text-center`}>
            {t('account.about.version', { version })}
          </Text>
        </View>

        {region && (
          <>
            <SectionTitle>{t('account.about.publisher')}</SectionTitle>
            <ListRow
              icon="newspaper-variant-outline"
              title={region.publisher.name}
              description={region.publisher.address}
            />
            <ListRow
              icon="email-outline"
              title={t('account.about.contact')}
              description={region.publisher.email}
              onPress={() => openLink(`mailto:${region.publisher.email}`)}
              {...linkProps}
            />
          </>
        )}

        <SectionTitle>{t('account.about.legal')}</SectionTitle>
        <ListRow
          icon="file-document-outline"
          title={t('account.about.terms')}
          onPress={() => openPublicPage('terms')}
          {...linkProps}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('account.about.privacy')}
          onPress={() => openPublicPage('privacy')}
          {...linkProps}
        />
        <ListRow
          icon="license"
          title={t('account.about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ScrollView>
    </Screen>
  )
}
