import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store'
import { useTheme } from '../../styles'
import { Button, IconButton, OfflineHint, OptionSheet, useMemberGate } from '../../ui'

/**
 * The first of `actionNames` as a button, and a menu of them all. `actionByName` maps each name to
 * `{ icon, label, onRun }`; 'edit' and 'delete' need only `onRun`. `isCompact` suits a list row.
 */
export function OwnerActionBar({ title, actionNames, actionByName, isPending, isCompact }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { runAsMember } = useMemberGate()
  const isOnline = useSelector(selectIsOnline)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  const defaultsByName = {
    edit: { icon: 'pencil-outline', label: t('common.edit') },
    delete: { icon: 'trash-can-outline', label: t('common.delete'), isDestructive: true }
  }
  const actions = actionNames.map((name) => ({
    value: name,
    ...defaultsByName[name],
    ...actionByName[name]
  }))
  const [mainAction] = actions
  const compactVariant = mainAction.isDestructive ? 'dangerText' : 'text'
  const fullVariant = mainAction.isDestructive ? 'danger' : 'filled'
  const runAction = (name) => runAsMember(actionByName[name].onRun)

  return (
    <>
      {!isCompact && <OfflineHint />}
      <View style={tw`flex-row items-center`}>
        <View style={tw.style('flex-1', isCompact ? 'items-start' : 'mr-1')}>
          <Button
            variant={isCompact ? compactVariant : fullVariant}
            icon={mainAction.icon}
            label={mainAction.label}
            disabled={!isOnline}
            isLoading={isPending}
            onPress={() => runAction(mainAction.value)}
            style={tw`max-w-full`}
          />
        </View>
        {actionNames.slice(1).includes('edit') && (
          <IconButton
            {...defaultsByName.edit}
            disabled={!isOnline || isPending}
            onPress={() => runAction('edit')}
          />
        )}
        {actions.length > 1 && (
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            disabled={!isOnline || isPending}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
        <OptionSheet
          isVisible={isMenuOpen}
          title={title}
          options={actions}
          onSelect={runAction}
          onDismiss={() => setIsMenuOpen(false)}
        />
      </View>
    </>
  )
}
