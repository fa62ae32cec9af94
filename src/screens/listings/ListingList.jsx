import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store'
import { useTheme } from '../../styles'
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  OfflineHint,
  QueryList,
  useMemberGate
} from '../../ui'

/** A QueryList with a button that opens `editorRouteName`. `empty` holds EmptyState props. */
export function ListingList({
  query,
  items = query.data,
  postLabel,
  editorRouteName,
  empty,
  contentStyle,
  ...listProps
}) {
  const { tw } = useTheme()
  const navigation = useNavigation()
  const { runAsMember } = useMemberGate()
  const isOnline = useSelector(selectIsOnline)
  const postAction = {
    icon: 'plus',
    label: postLabel,
    disabled: !isOnline,
    onPress: () => runAsMember(() => navigation.navigate(editorRouteName))
  }
  // The floating button would cover the empty state's button or the error state's retry.
  const hasInlineButton = items ? items.length === 0 : query.error && isOnline

  return (
    <>
      <View style={tw`flex-1`}>
        <QueryList
          query={query}
          items={items}
          empty={<EmptyState action={postAction} {...empty} />}
          contentContainerStyle={[contentStyle, { paddingBottom: FLOATING_BUTTON_CLEARANCE }]}
          {...listProps}
        />
        {!hasInlineButton && <FloatingButton {...postAction} />}
      </View>
      <OfflineHint style={tw`border-t border-divider bg-surface px-4 py-2`} />
    </>
  )
}
