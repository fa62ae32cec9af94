import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { INPUT_LIMITS } from '../../../store'
import { ChipGroup, FieldMessage } from '../../../ui'

export function TypeField({ control }) {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'type' })
  const options = INPUT_LIMITS.CrewPostInput.type.enum.map((value) => ({
    value,
    label: t(`crew.types.${value}`)
  }))
  return (
    <View>
      <ChipGroup
        isWrapped
        label={t('crew.fields.type')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldMessage hint={t(`crew.editor.typeHints.${field.value}`)} />
    </View>
  )
}
