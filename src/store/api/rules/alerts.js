import { createPagedEndpoint } from '../createPagedEndpoint'
import { api } from '../generated/endpoints'

function patchCachedAlert(alertId, changes) {
  return api.util.updateQueryData('listAlerts', undefined, ({ items }) => {
    const alert = items.find(({ id }) => id === alertId)
    if (alert) Object.assign(alert, changes)
  })
}

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAlertNotificationPages: createPagedEndpoint(build, {
      getRequest: () => ({ url: '/me/alert-notifications' }),
      providesTags: ['alertNotifications']
    }),
    setAlertEnabled: build.mutation({
      query: ({ alertId, enabled }) => ({
        url: `/me/alerts/${encodeURIComponent(alertId)}`,
        method: 'PATCH',
        body: { enabled }
      }),
      onQueryStarted({ alertId, enabled }, { dispatch, queryFulfilled }) {
        dispatch(patchCachedAlert(alertId, { enabled }))
        queryFulfilled.catch(() => dispatch(patchCachedAlert(alertId, { enabled: !enabled })))
      },
      invalidatesTags: ['alerts']
    })
  })
})

/** Assigns this phone's push token, if it has one, to the signed-in member. */
export const registerPushToken = () => async (dispatch, _getState, services) => {
  const token = await services.push.register().catch(services.crashReporter.reportError)
  if (!token) return
  await dispatch(
    api.endpoints.setPushToken.initiate({ pushTokenInput: { token } }, { track: false })
  )
}
