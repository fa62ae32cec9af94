import { selectToken, sessionExpired } from '../session'
import { postFormData } from './postFormData'

/** Sends the local file `uri` to POST /media. Resolves to `{ data }` or `{ error }`. */
export const uploadPhoto =
  ({ uri, onProgress, signal }) =>
  async (dispatch, getState, services) => {
    const formData = new FormData()
    formData.append('file', await services.photos.createFormPart(uri))

    const token = selectToken(getState())
    const url = `${services.config.apiUrl}/media`
    const result = await postFormData({ url, token, formData, onProgress, signal })
    if (result.error?.status === 401 && token === selectToken(getState())) {
      dispatch(sessionExpired())
    }
    return result
  }
