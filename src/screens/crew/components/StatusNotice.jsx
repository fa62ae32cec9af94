import { useTranslation } from 'react-i18next'

import { Notice, useFormat } from '../../../ui'
import { getCrewPostState } from '../crewPostStates'

/** Tells the owner why `post` is off the board, or until when it stays there. */
export function StatusNotice({ post, style }) {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const isHidden = post.status === 'hidden'
  return (
    <Notice
      tone={isHidden ? 'notice' : 'info'}
      icon={isHidden ? 'eye-off-outline' : undefined}
      message={t(`crew.notices.${getCrewPostState(post)}`, {
        date: formatDate(post.toDate, 'd MMMM')
      })}
      style={style}
    />
  )
}
