import ReactNativeBlobUtil from 'react-native-blob-util'
import Share from 'react-native-share'

/** Opens the share sheet. Resolves when the user shares or cancels. */
export async function shareLink({ title, url }) {
  await Share.open({ title, message: title, url, failOnCancel: false })
}

export async function shareTextFile({ fileName, mimeType, text }) {
  const path = `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${fileName}`
  await ReactNativeBlobUtil.fs.writeFile(path, text, 'utf8')
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false })
}
