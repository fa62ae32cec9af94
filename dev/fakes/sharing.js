/** Everything passed to the share sheet, oldest first. */
export const sharedItems = []

async function recordSharedItem(item) {
  sharedItems.push(item)
  console.info('Share sheet', item)
}

export { recordSharedItem as shareLink, recordSharedItem as shareTextFile }
