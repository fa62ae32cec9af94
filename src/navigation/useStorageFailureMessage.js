import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectStorageFailure } from '../store'
import { useFeedback } from '../ui'

const MESSAGE_KEY_BY_FAILURE = {
  read: 'states.storageReadFailed',
  write: 'states.storageWriteFailed'
}

export function useStorageFailureMessage() {
  const { t } = useTranslation()
  const { showMessage } = useFeedback()
  const storageFailure = useSelector(selectStorageFailure)
  const showFailure = useEffectEvent(() => showMessage(t(MESSAGE_KEY_BY_FAILURE[storageFailure])))

  useEffect(() => {
    if (storageFailure) showFailure()
  }, [storageFailure])
}
