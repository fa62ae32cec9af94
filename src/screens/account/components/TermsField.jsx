import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, FieldMessage, Icon, Text, Touchable } from '../../../ui'
import { useOpenPublicPage } from '../useOpenPublicPage'

/** A summary of the community terms, and the checkbox that accepts them. */
export function TermsField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const openPublicPage = useOpenPublicPage()
  const { field, fieldState } = useController({
    control,
    name: 'acceptTerms',
    rules: { required: t('account.signIn.termsRequired') }
  })

  return (
    <View>
      <Card style={tw.style('pb-1', fieldState.invalid && 'border-error')}>
        <Text variant="small" color="textMuted">
          {t('account.signIn.termsSummary')}
        </Text>
        <Touchable
          role="link"
          onPress={() => openPublicPage('terms')}
          style={tw`min-h-12 flex-row items-center gap-2`}
        >
          <Text variant="smallStrong" color="primary" style={tw`shrink`}>
            {t('account.signIn.readTerms')}
          </Text>
          <Icon name="open-in-new" size={16} color="primary" />
        </Touchable>
        <Touchable
          role="checkbox"
          aria-checked={field.value}
          onPress={() => field.onChange(!field.value)}
          style={tw`min-h-14 flex-row items-center gap-3 border-t border-divider py-2`}
        >
          <Icon
            name={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={field.value ? 'primary' : 'textMuted'}
          />
          <Text style={tw`flex-1`}>{t('account.signIn.acceptTerms')}</Text>
        </Touchable>
      </Card>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  )
}
