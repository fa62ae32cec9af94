import { act, screen, userEvent } from '@testing-library/react-native'

import { fakeServices } from '../fakes'

/** A photo service whose camera and library both answer `pickResult`. */
export function createPhotoService(pickResult) {
  return {
    ...fakeServices.photos,
    pickPhotos: async () => pickResult,
    takePhoto: async () => pickResult,
    createFormPart: async (uri) => uri
  }
}

export async function addPhotos(sourceLabel = 'Choose from library') {
  await userEvent.press(screen.getByRole('button', { name: /^Add (a photo|photos)$/ }))
  await userEvent.press(screen.getByRole('menuitem', { name: sourceLabel }))
}

export const getUploadedUrl = (uri) => uri.replace('file:///', 'https://refolo.example/media/')

/** Replaces XMLHttpRequest. Returns the sent uploads, which stay pending until a test ends them. */
export function mockUploads() {
  const uploads = []
  globalThis.XMLHttpRequest = class {
    upload = {}
    headers = {}
    isAborted = false

    open() {}

    setRequestHeader(name, value) {
      this.headers[name] = value
    }

    send(formData) {
      this.uri = formData.get('file')
      uploads.push(this)
    }

    abort() {
      this.isAborted = true
      this.onabort()
    }

    reportProgress(percent) {
      return act(async () => this.upload.onprogress({ loaded: percent, total: 100 }))
    }

    respond(status, response) {
      Object.assign(this, { status, response })
      return act(async () => this.onload())
    }

    succeed() {
      const url = getUploadedUrl(this.uri)
      return this.respond(201, { url, thumbnailUrl: url })
    }

    fail() {
      return act(async () => this.onerror())
    }
  }
  return uploads
}
