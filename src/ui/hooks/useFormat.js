import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTimeZone, selectUnits } from '../../store'
import { createFormatter } from '../../tools/formatter'

/** Returns the formatting functions for the user's language and unit and the region's zone. */
export function useFormat() {
  const { t, i18n } = useTranslation()
  const unit = useSelector(selectUnits)
  const timeZone = useSelector(selectTimeZone)
  return useMemo(
    () => createFormatter({ t, language: i18n.language, unit, timeZone }),
    [t, i18n.language, unit, timeZone]
  )
}
