import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { api, selectIsOnline, selectUser, signedOut } from '../../store'
import { useTheme } from '../../styles'
import { Button, Card, Notice, Screen, Text, useFeedback, useFormat } from '../../ui'
import { AccountSignedOut } from './components/AccountSignedOut'
import { IconLine } from './components/IconLine'

const ICON_BY_ERASED_DATA = {
  profile: 'account-outline',
  posts: 'tag-outline',
  reports: 'weather-windy',
  saved: 'bell-outline'
}

/** Bypasses the member gate: a user who never accepted the terms can still delete the account. */
export function DeleteAccountScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatError } = useFormat()
  const { askConfirmation, showMessage } = useFeedback()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const user = useSelector(selectUser)
  const isOnline = useSelector(selectIsOnline)
  const [deleteMe, { isLoading, error }] = api.endpoints.deleteMe.useMutation()
  if (!user) return <AccountSignedOut title={t('account.deletion.title')} />

  async function handleDelete() {
    const isConfirmed = await askConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage', { email: user.email }),
      confirmLabel: t('common.delete'),
      isDestructive: true
    })
    if (!isConfirmed) return
    const result = await deleteMe()
    if (result.error) return
    dispatch(signedOut())
    navigation.popTo('Tabs', { screen: 'MySpace' })
    showMessage(t('account.deletion.done'))
  }

  const footer = (
    <>
      {error && <Notice tone="error" message={formatError(error)} />}
      <Button
        variant="danger"
        label={t('account.deletion.submit')}
        isLoading={isLoading}
        disabled={!isOnline}
        onPress={handleDelete}
      />
    </>
  )

  return (
    <Screen title={t('account.deletion.title')} footer={footer}>
      <ScrollView contentContainerStyle={tw`gap-3 p-4`}>
        <Text variant="headline" role="heading" style={tw`pt-2`}>
          {t('account.deletion.heading')}
        </Text>
        <Text color="textMuted">{t('account.deletion.introduction')}</Text>
        <Card style={tw`gap-4`}>
          {Object.entries(ICON_BY_ERASED_DATA).map(([key, icon]) => (
            <IconLine key={key} icon={icon} color="error" text={t(`account.deletion.${key}`)} />
          ))}
        </Card>
        <Notice icon="message-text-outline" message={t('account.deletion.messages')} />
      </ScrollView>
    </Screen>
  )
}
