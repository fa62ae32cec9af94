import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store'
import { useTheme } from '../../../styles'
import { Text } from '../../../ui'
import { useConnection } from '../ConnectionContext'
import { sendOutgoingMessage } from '../outbox'
import { ComposerInput } from './ComposerInput'

export function Composer({ thread }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const dispatch = useDispatch()
  const connection = useConnection()
  const isOnline = useSelector(selectIsOnline)

  const renderHint = (key) => (
    <Text variant="small" color="textMuted" aria-live="polite" style={tw`text-center`}>
      {t(key)}
    </Text>
  )

  if (!thread.canSend) {
    return renderHint(thread.peer.displayName ? 'errors.blocked' : 'messages.peerDeleted')
  }
  return (
    <>
      {!connection && renderHint(isOnline ? 'messages.connecting' : 'messages.offline')}
      <ComposerInput
        draftKey={`message:${thread.id}`}
        isDisabled={!connection}
        onSend={(text) => dispatch(sendOutgoingMessage(connection, { threadId: thread.id, text }))}
      />
    </>
  )
}
