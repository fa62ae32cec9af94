import { useTranslation } from 'react-i18next'

import { OptionSheet } from '../../ui'

/** Calls `onSelect` with 'keep' or 'discard'. */
export function LeaveEditorSheet(sheetProps) {
  const { t } = useTranslation()
  const options = [
    {
      value: 'keep',
      icon: 'history',
      label: t('listings.finishLater'),
      description: t('listings.finishLaterHint')
    },
    { value: 'discard', icon: 'trash-can-outline', label: t('form.discard'), isDestructive: true }
  ]
  return <OptionSheet title={t('listings.leaveTitle')} options={options} {...sheetProps} />
}
