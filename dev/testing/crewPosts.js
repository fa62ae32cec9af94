import { TEST_MEMBER } from './renderApp'

export const POST = {
  id: 'post1',
  userId: 'member2',
  author: { id: 'member2', displayName: 'Marco T.' },
  type: 'seeking-crew',
  title: 'Bow and trimmer',
  description: 'Two days of racing.',
  fromDate: '2027-01-16',
  toDate: '2027-01-17',
  port: 'Messina',
  places: 2,
  status: 'active',
  hiddenReason: null,
  hasEnded: false,
  createdAt: '2027-01-08T10:00:00Z'
}
export const OWN_POST = { ...POST, userId: TEST_MEMBER.id, author: TEST_MEMBER }
