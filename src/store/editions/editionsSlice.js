import { createSlice } from '@reduxjs/toolkit'

export const editionsSlice = createSlice({ name: 'editions', initialState: {}, reducers: {} })
