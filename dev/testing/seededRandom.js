const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

/** Returns `drawNumber(min, max)`, a Lehmer generator that repeats for the same positive `seed`. */
export function createRandom(seed) {
  let state = (seed * MULTIPLIER ** 2) % MODULUS
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS
    return min + (state / MODULUS) * (max - min)
  }
}

export function drawNumbers(count, min, max) {
  const drawNumber = createRandom(1)
  return Array.from({ length: count }, () => drawNumber(min, max))
}
