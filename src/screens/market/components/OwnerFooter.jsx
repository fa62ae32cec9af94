import { useNavigation } from '@react-navigation/native'

import { OfflineHint } from '../../../ui'
import { OwnerActionBar } from './OwnerActionBar'

export function OwnerFooter({ ad }) {
  const navigation = useNavigation()
  return (
    <>
      <OfflineHint />
      <OwnerActionBar ad={ad} onDeleted={() => navigation.goBack()} />
    </>
  )
}
