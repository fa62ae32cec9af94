import { useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectUser } from '../../store'
import { FormScrollView, Screen, SubmitButton, useDiscardGuard, useFeedback } from '../../ui'
import { NameField } from './components/NameField'

export function EditNameScreen() {
  const { t } = useTranslation()
  const { showMessage } = useFeedback()
  const navigation = useNavigation()
  const user = useSelector(selectUser)
  const { control, handleSubmit, formState } = useForm({
    mode: 'onTouched',
    defaultValues: { displayName: user?.displayName ?? '' }
  })
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const [updateMe, { isLoading, error }] = api.endpoints.updateMe.useMutation()

  const handleSave = handleSubmit(async (profileInput) => {
    const result = await updateMe({ profileInput })
    if (result.error) return
    allowLeaving()
    if (navigation.isFocused()) navigation.goBack()
    showMessage(t('account.nameSaved'))
  })

  return (
    <Screen
      isModal
      title={t('account.editName')}
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={isLoading}
          error={error}
          onPress={handleSave}
        />
      }
    >
      <FormScrollView>
        <NameField control={control} autoFocus />
      </FormScrollView>
    </Screen>
  )
}
