import { nanoid } from '@reduxjs/toolkit'

import {
  editionFileLost,
  editionOpened,
  selectCachedEdition,
  selectCachedEditions
} from './editionsSlice'

const hasCompleteFile = (storedFiles, { fileName, byteCount }) =>
  storedFiles.some((file) => file.fileName === fileName && file.byteCount === byteCount)

/** Forgets the cached editions whose file the OS removed or truncated. */
export function verifyCachedEditions() {
  return async (dispatch, getState, { files }) => {
    const cachedEditions = selectCachedEditions(getState())
    const storedFiles = await files.listFiles()
    for (const edition of cachedEditions) {
      if (!hasCompleteFile(storedFiles, edition)) dispatch(editionFileLost(edition.id))
    }
  }
}

/** Deletes evicted editions and partial downloads, including those of a terminated process. */
function deleteUnreferencedFiles() {
  return async (_dispatch, getState, { files }) => {
    const storedFiles = await files.listFiles()
    const referencedNames = selectCachedEditions(getState()).map(({ fileName }) => fileName)
    for (const { fileName } of storedFiles) {
      if (!referencedNames.includes(fileName)) await files.deleteFile(fileName)
    }
  }
}

async function downloadEdition(files, edition, { signal, onProgress }) {
  // A unique name keeps a cancelled download that is still closing away from its retry.
  const cachedEdition = { ...edition, fileName: `${edition.id}-${nanoid()}.pdf` }
  await files.downloadFile({
    url: edition.pdfUrl,
    fileName: cachedEdition.fileName,
    signal,
    onProgress
  })
  if (!hasCompleteFile(await files.listFiles(), cachedEdition)) {
    throw new Error(`The download of ${edition.pdfUrl} does not have ${edition.byteCount} bytes.`)
  }
  return cachedEdition
}

/**
 * Resolves to the local URI of `edition`, downloading it unless it is cached. Only a complete
 * download enters the cache, where it may evict the least recently opened edition.
 */
export function openEdition(edition, { signal, onProgress }) {
  return async (dispatch, getState, { files, crashReporter }) => {
    await dispatch(verifyCachedEditions())
    try {
      const cachedEdition =
        selectCachedEdition(getState(), edition.id) ??
        (await downloadEdition(files, edition, { signal, onProgress }))
      dispatch(editionOpened(cachedEdition))
      return files.getFileUri(cachedEdition.fileName)
    } finally {
      await dispatch(deleteUnreferencedFiles()).catch(crashReporter.reportError)
    }
  }
}
