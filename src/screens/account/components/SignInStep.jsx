import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store'
import { useTheme } from '../../../styles'
import { Button, FormScrollView, Icon, Notice, Screen, Text, useFormat } from '../../../ui'

/** The frame of one sign-in step. `button` holds the props of its main Button. */
export function SignInStep({ icon, title, message, button, error, scrollViewRef, children }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatError } = useFormat()
  const isOnline = useSelector(selectIsOnline)

  // The error is in the footer, where the keyboard cannot cover it.
  const footer = (
    <>
      {error && <Notice tone="error" message={formatError(error)} />}
      <Button {...button} disabled={button.disabled || !isOnline} />
    </>
  )
  return (
    <Screen isModal title={t('common.signIn')} footer={footer}>
      <FormScrollView ref={scrollViewRef}>
        <View style={tw`items-center gap-2 pb-2 pt-3`}>
          <View style={tw`h-18 w-18 items-center justify-center rounded-full bg-primary-container`}>
            <Icon name={icon} size={36} color="onPrimaryContainer" />
          </View>
          <Text variant="headline" role="heading" style={tw`pt-1 text-center`}>
            {title}
          </Text>
          <Text color="textMuted" style={tw`text-center`}>
            {message}
          </Text>
        </View>
        {children}
      </FormScrollView>
    </Screen>
  )
}
