import { screen, userEvent } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { renderApp } from '../../../dev/testing'

it('opens the terms in the current language', async () => {
  Linking.openURL.mockResolvedValueOnce()
  await renderApp({ path: 'about', preferences: { language: 'it' } })

  await userEvent.press(screen.getByRole('link', { name: /Regole/ }))

  expect(Linking.openURL).toHaveBeenLastCalledWith('http://localhost:8000/terms?lang=it')
})

it('explains when the phone has no mail app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for mailto:'))
  await renderApp({ path: 'about' })

  await userEvent.press(screen.getByRole('link', { name: /editor@example.org/ }))

  expect(await screen.findByText("This link can't be opened.")).toBeOnTheScreen()
})

it("shows a library's own copyright notice above the shared terms", async () => {
  await renderApp({ path: 'licenses/suncalc' })

  expect(screen.getByText(/^Copyright .* Agafonkin.*Redistribution and use/s)).toBeOnTheScreen()
})

it('shows the licence text of a font', async () => {
  await renderApp({ path: 'licenses' })

  await userEvent.press(screen.getByRole('button', { name: /Roboto Condensed/ }))

  expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen()
})
