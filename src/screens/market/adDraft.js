// Converts between an ad, the editor's values and the draft that is kept on the phone.
import { nanoid } from '@reduxjs/toolkit'

import { formatAmount, parsePrice } from '../../tools/prices'

const EMPTY_VALUES = {
  title: '',
  price: '',
  category: null,
  condition: 'used',
  town: '',
  description: ''
}

export const getAdDraftKey = (adId) => `ad:${adId ?? 'new'}`

/** Returns `{ values, photos, idempotencyKey }` for editing `ad`, or for a new ad without it. */
export function createAdDraft(ad, language) {
  if (!ad) return { values: EMPTY_VALUES, photos: [], idempotencyKey: nanoid() }
  const { title, category, condition, town, description } = ad
  const price = formatAmount(ad.priceCents, language)
  return {
    values: { title, price, category, condition, town, description },
    photos: ad.photoUrls.map((url, index) => ({
      id: url,
      url,
      thumbnailUrl: ad.thumbnailUrls[index]
    }))
  }
}

/** Returns the API fields for valid `values` and uploaded `photos`. */
export function toAdContent(values, photos, language) {
  return {
    title: values.title.trim(),
    description: values.description.trim(),
    category: values.category,
    condition: values.condition,
    priceCents: parsePrice(values.price, language).priceCents,
    town: values.town.trim(),
    photoUrls: photos.map((photo) => photo.url)
  }
}
