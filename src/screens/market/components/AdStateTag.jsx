import { useTranslation } from 'react-i18next'

import { Tag } from '../../../ui'
import { getAdState } from '../adStates'

const TONE_BY_STATE = {
  draft: 'neutral',
  active: 'primary',
  sold: 'strong',
  expired: 'notice',
  reported: 'notice',
  removed: 'error'
}

export function AdStateTag({ ad, style }) {
  const { t } = useTranslation()
  const state = getAdState(ad)
  return <Tag label={t(`market.states.${state}`)} tone={TONE_BY_STATE[state]} style={style} />
}
