import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { INPUT_LIMITS } from '../../../store'
import { formatPrice, parsePrice } from '../../../tools/prices'
import { ChipGroup, SelectField, TextField } from '../../../ui'

const LIMITS = INPUT_LIMITS.AdInput

export function AdFields({ control, isEditable }) {
  const { t, i18n } = useTranslation()
  const category = useController({
    control,
    name: 'category',
    rules: { required: t('market.editor.categoryRequired') }
  })
  const condition = useController({ control, name: 'condition' })

  const toOptions = (values, keyPrefix) =>
    values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }))
  const getTextFieldProps = (name) => ({
    control,
    name,
    label: t(`market.fields.${name}`),
    limits: LIMITS[name],
    editable: isEditable
  })

  function validatePrice(text) {
    const { priceCents, error } = parsePrice(text, i18n.language)
    if (error) return t(`market.priceErrors.${error}`)
    const { maximum } = LIMITS.priceCents
    return (
      priceCents <= maximum ||
      t('market.priceErrors.tooHigh', { price: formatPrice(maximum, i18n.language) })
    )
  }

  return (
    <>
      <TextField {...getTextFieldProps('title')} hint={t('market.editor.titleHint')} />
      <SelectField
        label={t('market.fields.category')}
        options={toOptions(LIMITS.category.enum, 'market.categories')}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <ChipGroup
        isWrapped
        label={t('market.fields.condition')}
        options={toOptions(LIMITS.condition.enum, 'market.conditions')}
        value={condition.field.value}
        onChange={condition.field.onChange}
      />
      <TextField
        {...getTextFieldProps('price')}
        inputMode="decimal"
        suffix="€"
        hint={t('market.editor.priceHint')}
        validate={validatePrice}
      />
      <TextField {...getTextFieldProps('town')} autoCapitalize="words" />
      <TextField
        {...getTextFieldProps('description')}
        multiline
        hint={t('market.editor.descriptionHint')}
      />
    </>
  )
}
