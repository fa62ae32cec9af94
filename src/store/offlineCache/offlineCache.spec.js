import AsyncStorage from '@react-native-async-storage/async-storage'

import { fakeServices } from '../../../dev/fakes'
import { DAY_MS } from '../../tools/dates'
import { createStore } from '../createStore'
import { preferencesChanged, selectUnits } from '../preferences'
import { signedOut } from '../session'
import { OFFLINE_POLICY, responseSaved, selectSavedResponse } from '.'

const WRITE_DELAY_MS = 5000

async function startStore() {
  const storePromise = createStore(fakeServices)
  await jest.advanceTimersByTimeAsync(0)
  return storePromise
}

async function restartStore() {
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS)
  return startStore()
}

function saveResponse(store, key, policy, data = { key }) {
  jest.advanceTimersByTime(1)
  store.dispatch(responseSaved({ key, data, policy, savedAt: Date.now() }))
}

function readThreeMegabytesOfArticles(store) {
  for (let index = 0; index < 100; index += 1) {
    const bodyMd = 'Più "vento" '.repeat(2500)
    saveResponse(store, `article-${index}`, OFFLINE_POLICY.public, { bodyMd })
  }
}

it('stores under 1 MB after 3 MB of articles', async () => {
  readThreeMegabytesOfArticles(await startStore())

  await restartStore()

  const storedText = await AsyncStorage.getItem('persist:offlineCache')
  expect(Buffer.byteLength(storedText)).toBeLessThan(1_000_000)
})

it('keeps the most recent article when it evicts', async () => {
  readThreeMegabytesOfArticles(await startStore())

  const store = await restartStore()

  expect(selectSavedResponse(store.getState(), 'article-99')).toBeDefined()
})

it('keeps preferences when the cache overflows', async () => {
  const firstStore = await startStore()
  firstStore.dispatch(preferencesChanged({ units: 'kmh' }))
  readThreeMegabytesOfArticles(firstStore)

  const store = await restartStore()

  expect(selectUnits(store.getState())).toBe('kmh')
})

it('keeps tides seen once through an overflow and a day without use', async () => {
  const firstStore = await startStore()
  saveResponse(firstStore, 'tides', OFFLINE_POLICY.essential)
  readThreeMegabytesOfArticles(firstStore)
  jest.advanceTimersByTime(DAY_MS)

  const store = await restartStore()

  expect(selectSavedResponse(store.getState(), 'tides').data).toEqual({ key: 'tides' })
})

it('deletes only private responses on sign-out', async () => {
  const store = await startStore()
  saveResponse(store, 'threads', OFFLINE_POLICY.private)
  saveResponse(store, 'articles', OFFLINE_POLICY.public)

  store.dispatch(signedOut())

  expect(Object.keys(store.getState().offlineCache.entries)).toEqual(['articles'])
})
