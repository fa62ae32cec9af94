import { nanoid } from '@reduxjs/toolkit'
import { useState } from 'react'

/** Returns a key that is stable for the life of a form, so that a retry creates nothing twice. */
export function useIdempotencyKey() {
  const [key] = useState(() => nanoid())
  return key
}
