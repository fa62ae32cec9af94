import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { useTheme } from '../../styles'
import { NotFoundState, Screen, Text } from '../../ui'
import { licenses, paragraphs } from './generated/licenses.json'

export function LicenseScreen({ route }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const entry = licenses.find(({ name }) => name === route.params.name)
  return (
    <Screen title={t('account.about.license')}>
      {entry ? (
        <ScrollView contentContainerStyle={tw`gap-2 p-4`}>
          <Text variant="overline" color="accent">
            {entry.license}
          </Text>
          <Text variant="title" role="heading">
            {entry.name}
          </Text>
          <Text variant="small" selectable>
            {entry.paragraphIndexes.map((index) => paragraphs[index]).join('\n\n') ||
              t('account.about.licenseWithoutText', { license: entry.license })}
          </Text>
        </ScrollView>
      ) : (
        <NotFoundState />
      )}
    </Screen>
  )
}
