import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store'
import { Button } from '../Button'
import { useFormat } from '../hooks/useFormat'
import { useMemberGate } from '../MemberGate'
import { Notice } from '../Notice'
import { OfflineHint } from '../states/OfflineHint'

/** The submit button of a member's form, under the `error` of its last attempt. */
export function SubmitButton({ error, disabled, onPress, ...buttonProps }) {
  const { formatError } = useFormat()
  const { runAsMember } = useMemberGate()
  const isOnline = useSelector(selectIsOnline)
  return (
    <>
      {error && isOnline && <Notice tone="error" message={formatError(error)} />}
      <OfflineHint />
      <Button
        disabled={disabled || !isOnline}
        onPress={() => runAsMember(onPress)}
        {...buttonProps}
      />
    </>
  )
}
