import { createPagedEndpoint } from '../createPagedEndpoint'
import { api } from '../generated/endpoints'

export const conditionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listConditionReportPages: createPagedEndpoint(build, {
      getRequest: ({ spotId }) => ({ url: `/spots/${encodeURIComponent(spotId)}/reports` }),
      providesTags: ['conditions']
    })
  })
})
