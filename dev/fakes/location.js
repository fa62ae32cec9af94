const PUNTA_PELLARO = { latitude: 38.019, longitude: 15.6345 }

let locationResult = { status: 'found', coordinate: PUNTA_PELLARO }

export const getCurrentLocation = async () => locationResult

/** Sets what `getCurrentLocation` resolves to. */
export function setLocationResult(result) {
  locationResult = result
}
