/** The preview has no splash screen. */
export async function hideSplashScreen() {}
