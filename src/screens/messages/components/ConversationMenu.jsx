import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { HeaderButton, OptionSheet } from '../../../ui'
import { useModerationActions } from '../../moderation'

export function ConversationMenu({ peer }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { reportItem, blockUser } = useModerationActions()
  const [isOpen, setIsOpen] = useState(false)

  function handleOpen() {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  async function handleSelect(action) {
    if (action === 'report') reportItem({ targetType: 'user', targetId: peer.id })
    else if ((await blockUser(peer)) && navigation.isFocused()) navigation.goBack()
  }

  return (
    <>
      <HeaderButton icon="dots-vertical" label={t('common.moreActions')} onPress={handleOpen} />
      <OptionSheet
        isVisible={isOpen}
        title={peer.displayName}
        options={[
          {
            value: 'report',
            icon: 'account-alert-outline',
            label: t('messages.reportMember'),
            description: t('messages.reportMemberHint')
          },
          {
            value: 'block',
            icon: 'account-cancel-outline',
            label: t('messages.blockMember'),
            isDestructive: true
          }
        ]}
        onSelect={handleSelect}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  )
}
