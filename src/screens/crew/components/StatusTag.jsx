import { useTranslation } from 'react-i18next'

import { Tag } from '../../../ui'

const TONE_BY_STATUS = { active: 'primary', closed: 'neutral', hidden: 'notice' }

export function StatusTag({ status }) {
  const { t } = useTranslation()
  return <Tag label={t(`crew.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
}
