/** Counts as the server does: an emoji outside the BMP is one code point, not two. */
export const countCodePoints = (text) => Array.from(text).length

export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2)
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('')
}

export const capitalizeFirst = (text) => text.charAt(0).toUpperCase() + text.slice(1)
