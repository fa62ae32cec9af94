import { useNavigation } from '@react-navigation/native'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { INPUT_LIMITS, useCreateCrewPostMutation, useUpdateCrewPostMutation } from '../../../store'
import {
  FormScrollView,
  Screen,
  SubmitButton,
  TextField,
  useDiscardGuard,
  useFeedback
} from '../../../ui'
import { useCrewPostForm } from '../useCrewPostForm'
import { DateRangeField } from './DateRangeField'
import { PlacesField } from './PlacesField'
import { PortField } from './PortField'
import { TypeField } from './TypeField'

const LIMITS = INPUT_LIMITS.CrewPostInput

export function CrewPostForm({ title, sourcePost, isEditing }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showMessage } = useFeedback()
  const { form, hasDraft, deleteDraft } = useCrewPostForm(sourcePost)
  const allowLeaving = useDiscardGuard(hasDraft, deleteDraft)
  const [createPost, createResult] = useCreateCrewPostMutation()
  const [updatePost, updateResult] = useUpdateCrewPostMutation()
  const { error, isLoading } = isEditing ? updateResult : createResult
  const { control } = form
  const type = useWatch({ control, name: 'type' })

  async function handleSave({ dates, idempotencyKey, ...otherValues }) {
    const values = { ...otherValues, ...dates }
    const { data: post } = isEditing
      ? await updatePost({ postId: sourcePost.id, crewPostInput: values })
      : await createPost({ newCrewPostInput: { ...values, idempotencyKey } })
    if (!post) return

    allowLeaving()
    deleteDraft()
    showMessage(t(isEditing ? 'crew.editor.saved' : 'crew.editor.published'))
    if (isEditing) navigation.goBack()
    else navigation.replace('CrewPost', { postId: post.id })
  }

  const submitButton = (
    <SubmitButton
      label={t(isEditing ? 'common.save' : 'crew.editor.publish')}
      error={error}
      isLoading={isLoading}
      onPress={form.handleSubmit(handleSave)}
    />
  )

  return (
    <Screen isModal title={title} footer={submitButton}>
      <FormScrollView>
        <TypeField control={control} />
        <TextField
          control={control}
          name="title"
          label={t('crew.fields.title')}
          limits={LIMITS.title}
          placeholder={t(`crew.editor.titleExamples.${type}`)}
        />
        <DateRangeField control={control} />
        <PortField form={form} limits={LIMITS.port} />
        <PlacesField control={control} limits={LIMITS.places} type={type} />
        <TextField
          multiline
          control={control}
          name="description"
          label={t('crew.fields.description')}
          limits={LIMITS.description}
          hint={t(`crew.editor.descriptionHints.${type}`)}
        />
      </FormScrollView>
    </Screen>
  )
}
