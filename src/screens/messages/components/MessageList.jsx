import { useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, FlatList, ScrollView } from 'react-native'
import { useSelector } from 'react-redux'

import { useTheme } from '../../../styles'
import { EmptyState, useFormat } from '../../../ui'
import { buildMessageRows } from '../buildMessageRows'
import { selectOutbox } from '../outbox'
import { MessageMenu } from './MessageMenu'
import { MessageRow } from './MessageRow'

// A new message scrolls into view only for a reader who is within this distance of the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 }

export function MessageList({ thread, historyQuery }) {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const { timeZone } = useFormat()
  const outbox = useSelector(selectOutbox)
  const listRef = useRef(null)
  const [selectedMessage, setSelectedMessage] = useState(null)
  const messages = historyQuery.data
  const rows = useMemo(
    () => buildMessageRows({ thread, messages, outbox, timeZone }),
    [thread, messages, outbox, timeZone]
  )

  const newestOwnKey = rows[0]?.isOwn ? rows[0].key : null
  useEffect(() => {
    if (newestOwnKey) listRef.current.scrollToOffset({ offset: 0 })
  }, [newestOwnKey])

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={tw`grow justify-center px-4`}>
        <EmptyState
          isCompact
          icon={thread.canSend ? 'hand-wave-outline' : 'message-off-outline'}
          title={t(thread.canSend ? 'messages.startTitle' : 'messages.noMessages')}
          message={thread.canSend && t(`messages.startMessage.${thread.subjectType}`)}
        />
      </ScrollView>
    )
  }
  return (
    <>
      {/* Inverted, so that the newest message stays next to the composer as the keyboard opens. */}
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={({ item: { key, ...rowProps } }) => (
          <MessageRow
            {...rowProps}
            peerName={thread.peer.displayName}
            onSelect={setSelectedMessage}
          />
        )}
        initialNumToRender={20}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        onEndReached={historyQuery.fetchNextPage}
        contentContainerStyle={tw`p-3`}
        ListFooterComponent={
          historyQuery.isFetchingNextPage ? (
            <ActivityIndicator color={colors.primary} style={tw`p-4`} />
          ) : null
        }
      />
      {selectedMessage && (
        <MessageMenu message={selectedMessage} onDismiss={() => setSelectedMessage(null)} />
      )}
    </>
  )
}
