import { useTranslation } from 'react-i18next'

import { useMemberGate } from '../MemberGate'
import { EmptyState } from './EmptyState'

export function SignedOutState(emptyStateProps) {
  const { t } = useTranslation()
  const { runAsMember } = useMemberGate()
  const action = { label: t('common.signIn'), onPress: () => runAsMember() }
  return <EmptyState action={action} {...emptyStateProps} />
}
