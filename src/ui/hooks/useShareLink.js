import { useSelector } from 'react-redux'

import { useServices } from '../../services'
import { selectRegion } from '../../store'
import { useFeedback } from '../overlays/FeedbackProvider'

/** Returns `shareLink({ title, path })`, which shares a public page of the server. */
export function useShareLink() {
  const { sharing } = useServices()
  const { showError } = useFeedback()
  const region = useSelector(selectRegion)
  return ({ title, path }) =>
    sharing.shareLink({ title, url: `${region.publicUrl}${path}` }).catch(showError)
}
