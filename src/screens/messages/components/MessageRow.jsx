import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { useTheme } from '../../../styles'
import { Icon, Text, Touchable, useFormat } from '../../../ui'
import { DaySeparator } from './DaySeparator'

const STYLE_BY_STATE = {
  received: { bubble: 'border-divider bg-surface rounded-bl', text: 'text', status: 'textMuted' },
  sent: { bubble: 'border-primary bg-primary rounded-br', icon: 'check' },
  sending: { bubble: 'border-primary bg-primary rounded-br', icon: 'clock-outline' },
  failed: {
    bubble: 'border-error bg-surface rounded-br',
    text: 'text',
    status: 'error',
    icon: 'alert-circle-outline'
  }
}

function getState(message, isOwn) {
  if (!isOwn) return 'received'
  if (message.sentAt) return 'sent'
  return message.errorCode ? 'failed' : 'sending'
}

/** `message` is a stored message or an outbox entry. A received or failed one can be selected. */
export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  startsDay,
  startsGroup,
  peerName,
  onSelect
}) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatTime } = useFormat()
  const state = getState(message, isOwn)
  const { bubble, icon, text = 'onPrimary', status = 'onPrimary' } = STYLE_BY_STATE[state]
  const isSelectable = state === 'received' || state === 'failed'
  const Bubble = isSelectable ? Touchable : View
  const statusText = message.sentAt ? formatTime(message.sentAt) : t(`messages.${state}`)
  const senderName = isOwn ? t('messages.you') : (peerName ?? t('common.deletedMember'))

  function handlePress() {
    Keyboard.dismiss()
    onSelect(message)
  }

  return (
    <View style={startsGroup ? tw`pt-3` : tw`pt-1`}>
      {startsDay && <DaySeparator instant={message.sentAt} />}
      <Bubble
        accessible
        aria-label={`${senderName}: ${message.text}, ${statusText}`}
        onPress={isSelectable ? handlePress : undefined}
        style={tw.style(
          'min-h-11 max-w-[82%] flex-row flex-wrap content-center items-end justify-end gap-x-2',
          'rounded-card border px-3 py-2',
          isOwn ? 'self-end' : 'self-start',
          bubble
        )}
      >
        <Text selectable color={text} style={tw`shrink grow`}>
          {message.text}
        </Text>
        <View style={tw`shrink flex-row items-center gap-1`}>
          <Text variant="caption" color={status} style={tw`shrink`}>
            {statusText}
          </Text>
          {icon && <Icon name={icon} size={14} color={status} />}
        </View>
      </Bubble>
    </View>
  )
})
