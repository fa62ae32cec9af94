import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectUserId } from '../../../store'
import { IconButton, OptionSheet, useFeedback, useMemberGate } from '../../../ui'
import { useModerationActions } from '../../moderation'

/** Deletes the member's own report, or reports another member's and blocks its author. */
export function ConditionReportMenu({ report }) {
  const { t } = useTranslation()
  const { askConfirmation, showError, showMessage } = useFeedback()
  const { runAsMember } = useMemberGate()
  const { blockUser, reportItem } = useModerationActions()
  const isOwn = useSelector(selectUserId) === report.userId
  const [deleteReport] = api.endpoints.deleteConditionReport.useMutation()
  const [isOpen, setIsOpen] = useState(false)
  const name = report.author.displayName

  async function confirmAndDelete() {
    const isConfirmed = await askConfirmation({
      title: t('conditions.deleteTitle'),
      message: t('conditions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true
    })
    if (!isConfirmed) return
    const { error } = await deleteReport({ reportId: report.id })
    if (error) showError(error)
    else showMessage(t('conditions.deleted'))
  }

  const handlers = {
    delete: () => runAsMember(confirmAndDelete),
    report: () => reportItem({ targetType: 'report', targetId: report.id }),
    block: () => blockUser(report.author)
  }
  const options = isOwn
    ? [
        {
          value: 'delete',
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true
        }
      ]
    : [
        { value: 'report', icon: 'flag-outline', label: t('conditions.reportToModerators') },
        {
          value: 'block',
          icon: 'account-cancel-outline',
          label: t('conditions.blockAuthor', { name }),
          isDestructive: true
        }
      ]

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('conditions.moreActions', { name })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('conditions.reportBy', { name })}
        options={options}
        onSelect={(value) => handlers[value]()}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  )
}
