/** Returns the post's status, with 'hidden' replaced by its reason and 'ended' for past dates. */
export const getCrewPostState = (post) =>
  post.hiddenReason ?? (post.hasEnded ? 'ended' : post.status)

const ACTION_NAMES_BY_STATE = {
  active: ['close', 'edit', 'delete'],
  closed: ['reopen', 'edit', 'delete'],
  ended: ['postAgain', 'delete'],
  reported: ['edit', 'delete'],
  removed: ['delete']
}

/** Returns what the owner can do with `post`, the most likely action first. */
export function getOwnerActionNames(post) {
  const actionNames = ACTION_NAMES_BY_STATE[getCrewPostState(post)]
  return post.hasEnded ? actionNames.filter((name) => name !== 'edit') : actionNames
}
