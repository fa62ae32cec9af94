import { useTranslation } from 'react-i18next'

import { Tag } from '../../../ui'
import { getCrewPostState } from '../crewPostStates'

const TONE_BY_STATE = {
  active: 'primary',
  closed: 'neutral',
  ended: 'neutral',
  reported: 'notice',
  removed: 'error'
}

export function StatusTag({ post }) {
  const { t } = useTranslation()
  const state = getCrewPostState(post)
  return <Tag label={t(`crew.states.${state}`)} tone={TONE_BY_STATE[state]} />
}
