import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { useTheme } from '../../styles'
import { ListRow, Screen, Text } from '../../ui'
import { licenses } from './generated/licenses.json'

export function LicensesScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  return (
    <Screen title={t('account.about.licenses')}>
      <FlashList
        data={licenses}
        keyExtractor={(item) => item.name}
        ListHeaderComponent={
          <Text variant="small" color="textMuted" style={tw`p-4`}>
            {t('account.about.licensesIntroduction')}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            description={item.license}
            onPress={() => navigation.navigate('License', { name: item.name })}
          />
        )}
      />
    </Screen>
  )
}
