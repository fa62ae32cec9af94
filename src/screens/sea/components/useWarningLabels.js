import { useTranslation } from 'react-i18next'

import { getWarningTexts, isWarningActive } from '../../../tools/warnings'
import { useFormat } from '../../../ui'

export function useWarningLabels() {
  const { t } = useTranslation()
  const { formatDay, formatTime, language } = useFormat()

  function getTitle(warning) {
    const { headline } = getWarningTexts(warning, language)
    return [t(`sea.warning.levels.${warning.level}`), headline].filter(Boolean).join(' · ')
  }

  function getPeriod(warning, now) {
    const formatLimit = (time) =>
      t('sea.dayAndTime', { day: formatDay(time, now, 'EEE d MMM'), time: formatTime(time) })
    return t(isWarningActive(warning, now) ? 'sea.warning.until' : 'sea.warning.fromUntil', {
      from: formatLimit(warning.validFrom),
      until: formatLimit(warning.validTo)
    })
  }

  return { getTitle, getPeriod }
}
