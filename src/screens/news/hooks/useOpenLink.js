import { useLinkTo } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useSelector } from 'react-redux'

import { selectRegion } from '../../../store'
import { useFeedback } from '../../../ui'
import { APP_LINK_PREFIX, isSafeUrl, toAbsoluteUrl } from '../links'

/** Returns `openLink(url)` for links in articles and editions. Unsafe schemes never open. */
export function useOpenLink() {
  const { t } = useTranslation()
  const linkTo = useLinkTo()
  const { showMessage } = useFeedback()
  const publicUrl = useSelector(selectRegion)?.publicUrl

  return useCallback(
    async (url) => {
      const showFailure = () => showMessage(t('news.article.linkFailed'))
      if (!isSafeUrl(url)) return showFailure()
      try {
        if (url.startsWith(APP_LINK_PREFIX)) return linkTo(url.replace(APP_LINK_PREFIX, '/'))
        return await Linking.openURL(toAbsoluteUrl(url, publicUrl))
      } catch {
        // No screen has that path, or no installed app handles that scheme.
        return showFailure()
      }
    },
    [linkTo, publicUrl, showMessage, t]
  )
}
