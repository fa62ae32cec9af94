import { useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { api, INPUT_LIMITS } from '../../store'
import { useTheme } from '../../styles'
import {
  FormScrollView,
  Notice,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useDiscardGuard,
  useFeedback
} from '../../ui'
import { ReasonField } from './components/ReasonField'

export function ReportScreen({ route }) {
  const { targetType, targetId } = route.params
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { showMessage } = useFeedback()
  const navigation = useNavigation()
  const { control, handleSubmit, formState } = useForm({
    mode: 'onTouched',
    defaultValues: { reason: null, note: '' }
  })
  const allowLeaving = useDiscardGuard(Boolean(formState.dirtyFields.note))
  const [createReport, { isLoading, error }] = api.endpoints.createReport.useMutation()

  const handleSend = handleSubmit(async (values) => {
    const result = await createReport({ reportInput: { targetType, targetId, ...values } })
    if (result.error) return
    allowLeaving()
    if (navigation.isFocused()) navigation.goBack()
    showMessage(t('moderation.report.done', { context: targetType }))
  })

  return (
    <Screen
      isModal
      title={t('moderation.report.title')}
      footer={
        <SubmitButton
          label={t('moderation.report.submit')}
          isLoading={isLoading}
          error={error}
          onPress={handleSend}
        />
      }
    >
      <FormScrollView>
        <Text variant="title" role="heading" style={tw`pt-1`}>
          {t('moderation.report.question', { context: targetType })}
        </Text>
        <ReasonField control={control} />
        <TextField
          control={control}
          name="note"
          label={t('moderation.report.note')}
          limits={INPUT_LIMITS.ReportInput.note}
          multiline
        />
        <Notice tone="info" icon="shield-check-outline" message={t('moderation.report.privacy')} />
      </FormScrollView>
    </Screen>
  )
}
