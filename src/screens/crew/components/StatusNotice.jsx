import { useTranslation } from 'react-i18next'

import { Notice, useFormat } from '../../../ui'

/** Tells the owner why `post` is off the board, or until when it stays there. */
export function StatusNotice({ post, style }) {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const isHidden = post.status === 'hidden'
  const stateName = post.hiddenReason ?? (post.hasEnded ? 'ended' : post.status)
  return (
    <Notice
      tone={isHidden ? 'notice' : 'info'}
      icon={isHidden ? 'eye-off-outline' : undefined}
      message={t(`crew.notices.${stateName}`, { date: formatDate(post.toDate, 'd MMMM') })}
      style={style}
    />
  )
}
