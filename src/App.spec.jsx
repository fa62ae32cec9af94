import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, userEvent } from '@testing-library/react-native'

import { renderApp, setOnline } from '../dev/testing'

it('opens with six tabs', async () => {
  await renderApp()

  for (const name of ['News', 'Wind', 'Sea', 'Schedule', 'Community', 'My Space']) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen()
  }
})

it('selects the pressed tab', async () => {
  await renderApp()

  await userEvent.press(screen.getByRole('tab', { name: 'Sea' }))

  expect(screen.getByRole('tab', { name: 'Sea' })).toBeSelected()
})

it('uses the stored language', async () => {
  await renderApp({ preferences: { language: 'it' } })

  expect(screen.getByRole('tab', { name: 'Vento' })).toBeOnTheScreen()
})

it('shows the banner when the connection drops', async () => {
  await renderApp()

  await setOnline(false)

  expect(screen.getByText(/^You're offline\./)).toBeOnTheScreen()
})

it('starts and explains when phone storage is corrupt', async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {})
  await AsyncStorage.setItem('persist:offlineCache', '{"entries":"{\\"trunc')

  await renderApp()

  expect(await screen.findByText(/couldn't be read and was reset/)).toBeOnTheScreen()
})
