import { useTranslation } from 'react-i18next'

import { INPUT_LIMITS } from '../../../store'
import { SubmitButton, TextField } from '../../../ui'
import { ListingForm } from '../../listings'
import { useCrewPostEditor } from '../useCrewPostEditor'
import { DateRangeField } from './DateRangeField'
import { PlacesField } from './PlacesField'
import { PortField } from './PortField'
import { TypeField } from './TypeField'

const LIMITS = INPUT_LIMITS.CrewPostInput

export function CrewPostForm({ title, sourcePost, isEditing, onReset }) {
  const { t } = useTranslation()
  const editor = useCrewPostEditor(sourcePost, isEditing)
  const { form, submission } = editor
  const { control } = form
  const { type } = editor.values

  const submitButton = (
    <SubmitButton
      label={t(isEditing ? 'listings.saveChanges' : 'listings.publish')}
      error={submission.error}
      isLoading={submission.isPending}
      onPress={editor.submitForm}
    />
  )

  return (
    <ListingForm title={title} editor={editor} footer={submitButton} onReset={onReset}>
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
    </ListingForm>
  )
}
