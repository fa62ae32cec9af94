import { useTranslation } from 'react-i18next'

import { useTheme } from '../../styles'
import { Button, FormScrollView, Notice, Screen, useFeedback } from '../../ui'
import { LeaveEditorSheet } from './LeaveEditorSheet'

const READ_ONLY_STYLE = { pointerEvents: 'none' }

/** The frame around an editor's fields. `editor` extends the result of `useListingEditor`. */
export function ListingForm({ title, editor, footer, scrollViewRef, onReset, children }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { askConfirmation } = useFeedback()

  async function handleReset() {
    const isConfirmed = await askConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      isDestructive: true
    })
    if (isConfirmed) onReset()
  }

  return (
    <Screen isModal title={title} footer={footer}>
      {/* An edit made while the request is pending would not be saved. */}
      <FormScrollView ref={scrollViewRef} style={editor.submission.isPending && READ_ONLY_STYLE}>
        {editor.isRestored && (
          <Notice tone="info" icon="history" message={t('listings.restored')}>
            <Button
              variant="text"
              label={t('listings.startAgain')}
              onPress={handleReset}
              style={tw`-mb-3 -mt-1 px-0`}
            />
          </Notice>
        )}
        {children}
      </FormScrollView>
      <LeaveEditorSheet {...editor.leaveSheetProps} />
    </Screen>
  )
}
