import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { INPUT_LIMITS } from '../../../store'
import { useTheme } from '../../../styles'
import { formatPrice, parsePrice } from '../../../tools/prices'
import { ChipGroup, SelectField, Text, TextField } from '../../../ui'

const LIMITS = INPUT_LIMITS.AdInput

export function AdFields({ control }) {
  const { t, i18n } = useTranslation()
  const { tw } = useTheme()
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
    limits: LIMITS[name]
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
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 pl-1`}>
        <Text color="textMuted">{t('market.fields.condition')}</Text>
        <ChipGroup
          isWrapped
          label={t('market.fields.condition')}
          options={toOptions(LIMITS.condition.enum, 'market.conditions')}
          value={condition.field.value}
          onChange={condition.field.onChange}
        />
      </View>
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
