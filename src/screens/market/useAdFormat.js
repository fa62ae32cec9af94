import { useTranslation } from 'react-i18next'

import { formatPrice } from '../../tools/prices'
import { useFormat } from '../../ui'
import { getAdState } from './adStates'

export function useAdFormat() {
  const { t } = useTranslation()
  const { formatTime, language } = useFormat()
  return {
    formatAdPrice: ({ priceCents }) =>
      priceCents === 0 ? t('market.free') : formatPrice(priceCents, language),
    /** Tells the owner who sees the ad, or why nobody does. */
    describeAdState: (ad) =>
      t(`market.stateDescriptions.${getAdState(ad)}`, {
        date: ad.expiresAt && formatTime(ad.expiresAt, 'd MMMM')
      })
  }
}
