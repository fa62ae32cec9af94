import { nanoid } from '@reduxjs/toolkit'
import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsMember, selectIsOnline } from '../../store'
import { uploadPhoto } from '../../store/uploads'

/**
 * @typedef {object} FormPhoto A serialisable photo of a form.
 * @property {string} id
 * @property {string} [uri] The local file, until it is uploaded.
 * @property {string} [url] Set once it is uploaded, with `thumbnailUrl`.
 * @property {string} [thumbnailUrl]
 */

/**
 * Holds the photos of a form and uploads them one at a time, so that a weak connection finishes
 * some of them. Failed uploads restart after a reconnection or a new sign-in.
 * @param {FormPhoto[]} initialPhotos
 */
export function usePhotoUploads(initialPhotos = []) {
  const dispatch = useDispatch()
  const canUpload = useSelector((state) => selectIsOnline(state) && selectIsMember(state))
  const [photos, setPhotos] = useState(initialPhotos)
  const [errorById, setErrorById] = useState({})
  const [progress, setProgress] = useState(0)
  const pendingPhotos = photos.filter((photo) => !photo.url)
  const activePhoto = canUpload ? pendingPhotos.find(({ id }) => !errorById[id]) : undefined

  useEffect(() => {
    if (canUpload) setErrorById({})
  }, [canUpload])

  useEffect(() => {
    if (!activePhoto) return undefined
    const { id, uri } = activePhoto
    const controller = new AbortController()
    const { signal } = controller
    setProgress(0)
    dispatch(uploadPhoto({ uri, signal, onProgress: setProgress })).then(({ data, error }) => {
      if (signal.aborted) return
      if (error) {
        setErrorById((errors) => ({ ...errors, [id]: error }))
        return
      }
      const uploadedPhoto = { id, url: data.url, thumbnailUrl: data.thumbnailUrl }
      setPhotos((current) => current.map((photo) => (photo.id === id ? uploadedPhoto : photo)))
    })
    return () => controller.abort()
  }, [activePhoto, dispatch])

  const keepPhotos = (isKept) => setPhotos((current) => current.filter(isKept))

  return {
    photos,
    isComplete: pendingPhotos.length === 0,
    error: pendingPhotos.map(({ id }) => errorById[id]).find(Boolean),
    /** Returns `{ status, progress }`: 'uploaded', 'failed', 'uploading' or 'waiting'. */
    getUpload(photo) {
      if (photo.url) return { status: 'uploaded' }
      if (errorById[photo.id]) return { status: 'failed' }
      return photo === activePhoto ? { status: 'uploading', progress } : { status: 'waiting' }
    },
    addPhotos(uris) {
      const addedPhotos = uris.map((uri) => ({ id: nanoid(), uri }))
      setPhotos((current) => [...current, ...addedPhotos])
    },
    removePhoto: (id) => keepPhotos((photo) => photo.id !== id),
    /** Removes the photos that the error of a save names as purged from the server. */
    removePurgedPhotos(error) {
      if (error.data?.code !== 'photo_not_found') return
      keepPhotos((photo) => !error.data.details.urls.includes(photo.url))
    },
    movePhotoToFront: (id) =>
      setPhotos((current) => [
        ...current.filter((photo) => photo.id === id),
        ...current.filter((photo) => photo.id !== id)
      ]),
    retryUpload: (id) => setErrorById((errors) => ({ ...errors, [id]: undefined }))
  }
}
