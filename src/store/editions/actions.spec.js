import { fakeServices } from '../../../dev/fakes'
import {
  createEdition,
  createMemoryFiles,
  stallTransfer
} from '../../../dev/testing/magazineFixtures'
import { createStore } from '../createStore'
import { openEdition, selectCachedEditions, verifyCachedEditions } from '.'

let files
let store

const getCachedIds = () => selectCachedEditions(store.getState()).map(({ id }) => id)
const getStoredIds = () => [...files.byteCountByName.keys()].map((name) => name.split('-')[0])

function openIssue(issueNumber, signal = new AbortController().signal) {
  return store.dispatch(openEdition(createEdition(issueNumber), { signal, onProgress: jest.fn() }))
}

async function openIssues(...issueNumbers) {
  for (const issueNumber of issueNumbers) await openIssue(issueNumber)
}

async function startStore() {
  const storePromise = createStore({ ...fakeServices, files })
  await jest.advanceTimersByTimeAsync(100)
  store = await storePromise
}

beforeEach(async () => {
  files = createMemoryFiles()
  await startStore()
})

it('opens a cached edition without downloading it again', async () => {
  const firstUri = await openIssue(1)

  expect(await openIssue(1)).toBe(firstUri)
  expect(files.transfer).toHaveBeenCalledTimes(1)
})

it('evicts the least recently opened edition when a fourth is opened', async () => {
  await openIssues(1, 2, 3, 1)

  await openIssue(4)

  expect(getCachedIds()).toEqual(['e4', 'e1', 'e3'])
  expect(getStoredIds()).toEqual(['e1', 'e3', 'e4'])
})

it.each([
  ['a network error', () => Promise.reject(new Error('Connection reset'))],
  ['a response that ends early', () => Promise.resolve()]
])('neither caches nor evicts after %s', async (_description, finishTransfer) => {
  await openIssues(1, 2, 3)
  files.transfer.mockImplementationOnce(({ write }) => {
    write(1000)
    return finishTransfer()
  })

  await expect(openIssue(4)).rejects.toThrow()

  expect(getCachedIds()).toEqual(['e3', 'e2', 'e1'])
  expect(getStoredIds()).toEqual(['e1', 'e2', 'e3'])
})

it('neither caches nor evicts after a cancellation', async () => {
  await openIssues(1, 2, 3)
  files.transfer.mockImplementationOnce(stallTransfer)
  const abortController = new AbortController()
  const uriPromise = openIssue(4, abortController.signal)
  await jest.advanceTimersByTimeAsync(100)

  abortController.abort()

  await expect(uriPromise).rejects.toThrow('Aborted')
  expect(getCachedIds()).toEqual(['e3', 'e2', 'e1'])
  expect(getStoredIds()).toEqual(['e1', 'e2', 'e3'])
})

it('completes a retry that starts while the cancelled download is still closing', async () => {
  let failFirstTransfer
  let finishRetry
  files.transfer
    .mockImplementationOnce(() => new Promise((_resolve, reject) => (failFirstTransfer = reject)))
    .mockImplementationOnce(({ write }) => {
      write(createEdition(1).byteCount)
      return new Promise((resolve) => (finishRetry = resolve))
    })
  const firstAttempt = openIssue(1)
  const retry = openIssue(1)
  await jest.advanceTimersByTimeAsync(100)

  failFirstTransfer(new Error('Aborted'))
  await expect(firstAttempt).rejects.toThrow('Aborted')
  finishRetry()
  await retry

  expect(getCachedIds()).toEqual(['e1'])
})

it('forgets an edition whose file the OS removed', async () => {
  await openIssue(1)
  files.byteCountByName.clear()

  await store.dispatch(verifyCachedEditions())

  expect(getCachedIds()).toEqual([])
})

it('downloads an edition again when its file is gone', async () => {
  await openIssue(1)
  files.byteCountByName.clear()

  await openIssue(1)

  expect(getStoredIds()).toEqual(['e1'])
})

it('deletes the partial file of a terminated process', async () => {
  files.byteCountByName.set('e2-partial.pdf', 1000)

  await openIssue(1)

  expect(getStoredIds()).toEqual(['e1'])
})

it('keeps the cache across a restart', async () => {
  await openIssues(1, 2)
  await jest.advanceTimersByTimeAsync(100)

  await startStore()

  expect(getCachedIds()).toEqual(['e2', 'e1'])
})
