import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { cacheAd, selectIsOnline } from '../../../store'
import { useTheme } from '../../../styles'
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  OfflineHint,
  QueryList,
  useMemberGate
} from '../../../ui'

/** The ads of `query` as `ItemComponent`s, with the post button. `empty` holds EmptyState props. */
export function AdList({ query, ItemComponent, empty, contentStyle, ...listProps }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { runAsMember } = useMemberGate()
  const isOnline = useSelector(selectIsOnline)
  const postAction = {
    icon: 'plus',
    label: t('market.post'),
    disabled: !isOnline,
    onPress: () => runAsMember(() => navigation.navigate('AdEditor'))
  }
  // The floating button would cover the empty state's button or the error state's retry.
  const hasInlineButton = query.data ? query.data.length === 0 : query.error && isOnline

  function openAd(ad) {
    dispatch(cacheAd(ad, query.savedAt))
    navigation.navigate('Ad', { adId: ad.id })
  }

  return (
    <>
      <View style={tw`flex-1`}>
        <QueryList
          query={query}
          empty={<EmptyState icon="tag-outline" action={postAction} {...empty} />}
          contentContainerStyle={[contentStyle, { paddingBottom: FLOATING_BUTTON_CLEARANCE }]}
          renderItem={({ item }) => <ItemComponent ad={item} onPress={() => openAd(item)} />}
          {...listProps}
        />
        {!hasInlineButton && <FloatingButton {...postAction} />}
      </View>
      <OfflineHint style={tw`border-t border-divider bg-surface px-4 py-2`} />
    </>
  )
}
