export function reportError(error) {
  console.error(error)
}
