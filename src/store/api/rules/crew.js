import { createPagedEndpoint } from '../createPagedEndpoint'
import { api } from '../generated/endpoints'

export const crewApi = api.injectEndpoints({
  endpoints: (build) => ({
    crewPostPages: createPagedEndpoint(build, {
      getRequest: ({ type }) => ({ url: '/crew-posts', params: { type } }),
      providesTags: ['crew']
    }),
    myCrewPostPages: createPagedEndpoint(build, {
      getRequest: () => ({ url: '/me/crew-posts' }),
      providesTags: ['crew']
    })
  })
})
