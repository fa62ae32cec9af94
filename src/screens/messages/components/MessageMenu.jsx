import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { OptionSheet, useFeedback } from '../../../ui'
import { useModerationActions } from '../../moderation'
import { useConnection } from '../ConnectionContext'
import { deleteOutgoingMessage, sendOutgoingMessage } from '../outbox'

/** The actions on a received message, or on an outbox entry that failed. */
export function MessageMenu({ message, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const connection = useConnection()
  const { showMessage } = useFeedback()
  const { reportItem } = useModerationActions()

  const handlerByAction = {
    report: () => reportItem({ targetType: 'message', targetId: message.id }),
    delete: () => dispatch(deleteOutgoingMessage(message.idempotencyKey)),
    retry() {
      if (connection) dispatch(sendOutgoingMessage(connection, message))
      else showMessage(t('errors.network'))
    }
  }
  const failedOptions = [
    {
      value: 'retry',
      icon: 'refresh',
      label: t('common.retry'),
      description: t([`errors.${message.errorCode}`, 'errors.unknown'])
    },
    { value: 'delete', icon: 'trash-can-outline', label: t('common.delete'), isDestructive: true }
  ]
  const receivedOptions = [
    { value: 'report', icon: 'flag-outline', label: t('messages.reportMessage') }
  ]

  return (
    <OptionSheet
      isVisible
      title={message.errorCode ? t('messages.failedTitle') : message.text}
      options={message.errorCode ? failedOptions : receivedOptions}
      onSelect={(action) => handlerByAction[action]()}
      onDismiss={onDismiss}
    />
  )
}
