import { nanoid } from '@reduxjs/toolkit'

import {
  editionFileLost,
  editionOpened,
  selectCachedEdition,
  selectCachedEditions
} from './editionsSlice'

// Files that a download is writing, which the clean-up after another download must not delete.
const activeFileNames = new Set()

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
    const cachedNames = selectCachedEditions(getState()).map(({ fileName }) => fileName)
    const unreferencedFiles = storedFiles.filter(
      ({ fileName }) => !cachedNames.includes(fileName) && !activeFileNames.has(fileName)
    )
    await Promise.all(unreferencedFiles.map(({ fileName }) => files.deleteFile(fileName)))
  }
}

function downloadEdition(edition, { signal, onProgress }) {
  return async (dispatch, _getState, { files }) => {
    // A unique name keeps a cancelled download that is still closing away from its retry.
    const fileName = `${edition.id}-${nanoid()}.pdf`
    const cachedEdition = { ...edition, fileName }
    activeFileNames.add(fileName)
    try {
      await files.downloadFile({ url: edition.pdfUrl, fileName, signal, onProgress })
      if (!hasCompleteFile(await files.listFiles(), cachedEdition)) {
        throw new Error(`The download of ${edition.pdfUrl} is not ${edition.byteCount} bytes long.`)
      }
      dispatch(editionOpened(cachedEdition))
      return fileName
    } finally {
      activeFileNames.delete(fileName)
    }
  }
}

/**
 * Resolves to the local URI of `edition`, downloading it unless it is cached. Only a complete
 * download enters the cache, where it may evict the least recently opened edition.
 */
export function openEdition(edition, downloadOptions) {
  return async (dispatch, getState, { files, crashReporter }) => {
    await dispatch(verifyCachedEditions())
    const cachedEdition = selectCachedEdition(getState(), edition.id)
    if (cachedEdition) {
      dispatch(editionOpened(cachedEdition))
      return files.getFileUri(cachedEdition.fileName)
    }
    try {
      return files.getFileUri(await dispatch(downloadEdition(edition, downloadOptions)))
    } finally {
      await dispatch(deleteUnreferencedFiles()).catch(crashReporter.reportError)
    }
  }
}
