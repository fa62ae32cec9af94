/**
 * Navigator options of a screen that slides up as a modal. It is a pushed screen, because a native
 * iOS modal would cover the dialogs and snackbars that Paper renders at the root.
 */
export const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false }
