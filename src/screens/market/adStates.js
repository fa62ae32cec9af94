/** Returns the ad's status, with 'hidden' replaced by its reason. */
export const getAdState = (ad) => (ad.status === 'hidden' ? ad.hiddenReason : ad.status)

const ACTION_NAMES_BY_STATE = {
  draft: ['publish', 'edit', 'delete'],
  active: ['markSold', 'edit', 'delete'],
  sold: ['relist', 'delete'],
  expired: ['edit', 'delete'],
  reported: ['edit', 'delete'],
  removed: ['delete']
}

/** Returns what the owner can do with `ad`, the most likely action first. */
export function getOwnerActionNames(ad) {
  const actionNames = ACTION_NAMES_BY_STATE[getAdState(ad)]
  return ad.isRenewable ? ['renew', ...actionNames] : actionNames
}
