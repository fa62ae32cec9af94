import { TEST_MEMBER } from './renderApp'

export function createAd(overrides) {
  return {
    id: 'kite',
    userId: 'member2',
    seller: { id: 'member2', displayName: 'Marco T.', createdAt: '2026-05-01T10:00:00Z' },
    title: 'Freeride kite',
    description: 'With bar and bag.',
    category: 'kite',
    condition: 'used',
    priceCents: 62000,
    town: 'Scilla',
    photoUrls: [],
    thumbnailUrls: [],
    status: 'active',
    hiddenReason: null,
    isRenewable: false,
    createdAt: '2027-01-05T10:00:00Z',
    publishedAt: '2027-01-05T10:00:00Z',
    expiresAt: '2027-03-06T10:00:00Z',
    ...overrides
  }
}

export function createOwnAd(overrides) {
  const { id, displayName, createdAt } = TEST_MEMBER
  return createAd({ userId: id, seller: { id, displayName, createdAt }, ...overrides })
}
