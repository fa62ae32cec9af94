import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../store'
import { useTheme } from '../../../styles'
import { Button, IconButton, OptionSheet } from '../../../ui'
import { useOwnerActions } from '../useOwnerActions'

/** The owner's most likely action as a button, and a menu of all actions. */
export function OwnerActionBar({ ad, isCompact = false, onDeleted }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isOnline = useSelector(selectIsOnline)
  const { actions, runAction, isRunning } = useOwnerActions(ad, onDeleted)
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [mainAction] = actions
  const compactVariant = mainAction.isDestructive ? 'dangerText' : 'text'
  const fullVariant = mainAction.isDestructive ? 'danger' : 'filled'
  const canEdit = actions.slice(1).some(({ value }) => value === 'edit')

  return (
    <View style={tw`flex-row items-center`}>
      <View style={tw.style('flex-1', isCompact ? 'items-start' : 'mr-1')}>
        <Button
          variant={isCompact ? compactVariant : fullVariant}
          icon={mainAction.icon}
          label={mainAction.label}
          disabled={!isOnline}
          isLoading={isRunning}
          onPress={() => runAction(mainAction.value)}
          style={tw`max-w-full`}
        />
      </View>
      {canEdit && (
        <IconButton
          icon="pencil-outline"
          label={t('market.actions.edit')}
          disabled={!isOnline}
          onPress={() => runAction('edit')}
        />
      )}
      {actions.length > 1 && (
        <IconButton
          icon="dots-vertical"
          label={t('common.moreActions')}
          disabled={!isOnline}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <OptionSheet
        isVisible={isMenuOpen}
        title={ad.title}
        options={actions}
        onSelect={runAction}
        onDismiss={() => setIsMenuOpen(false)}
      />
    </View>
  )
}
