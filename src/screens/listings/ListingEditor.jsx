import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { draftDeleted, selectIsMember, selectUserId } from '../../store'
import { NotFoundState, QueryView, Screen, SignedOutState } from '../../ui'

/**
 * Renders the form, `renderForm(resetForm)`, for the owner of the listing in `query`, or for any
 * member without `query`. A 401 unmounts the form, which reads its draft again after sign-in;
 * another member therefore never sees it.
 */
export function ListingEditor({ title, query, draftKey, signedOutProps, renderForm }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isMember = useSelector(selectIsMember)
  const userId = useSelector(selectUserId)
  const [resetCount, setResetCount] = useState(0)

  function resetForm() {
    dispatch(draftDeleted(draftKey))
    setResetCount(resetCount + 1)
  }

  if (isMember && (!query || query.data?.userId === userId)) {
    return <Fragment key={resetCount}>{renderForm(resetForm)}</Fragment>
  }
  return (
    <Screen isModal title={title}>
      {isMember ? (
        <QueryView query={query}>{() => <NotFoundState />}</QueryView>
      ) : (
        <SignedOutState message={t('listings.signedOutMessage')} {...signedOutProps} />
      )}
    </Screen>
  )
}
