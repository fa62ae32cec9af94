import { useTranslation } from 'react-i18next'

import { INPUT_LIMITS } from '../../../store'
import { TextField } from '../../../ui'

export function NameField(fieldProps) {
  const { t } = useTranslation()
  return (
    <TextField
      name="displayName"
      label={t('account.name')}
      hint={t('account.nameHint')}
      limits={INPUT_LIMITS.ProfileInput.displayName}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  )
}
