import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useSelector } from 'react-redux'

import { INPUT_LIMITS, selectIsOnline } from '../../../store'
import { useTheme } from '../../../styles'
import {
  Button,
  FormScrollView,
  Notice,
  PhotoField,
  PhotoUploadHint,
  Screen,
  SubmitButton,
  useFeedback,
  useMemberGate
} from '../../../ui'
import { useAdEditor } from '../useAdEditor'
import { AdFields } from './AdFields'
import { LeaveEditorSheet } from './LeaveEditorSheet'

const READ_ONLY_STYLE = { pointerEvents: 'none' }

export function AdForm({ title, ad, onReset }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const { askConfirmation, showMessage } = useFeedback()
  const { runAsMember } = useMemberGate()
  const isOnline = useSelector(selectIsOnline)
  const editor = useAdEditor(ad, { onSaved: handleSaved, onInvalid: handleInvalid })
  const { uploads, submission } = editor
  const scrollViewRef = useRef(null)
  const isSavedRef = useRef(false)
  const [leaveAction, setLeaveAction] = useState(null)
  const isUnpublished = !ad || ad.status === 'draft'

  usePreventRemove(editor.hasChanges, ({ data }) => {
    Keyboard.dismiss()
    if (isSavedRef.current) navigation.dispatch(data.action)
    else setLeaveAction(data.action)
  })

  function handleSaved(savedAd, isPublishing) {
    isSavedRef.current = true
    const savedMessage = savedAd.status === 'draft' ? 'market.done.saveDraft' : 'market.done.save'
    showMessage(t(isPublishing ? 'market.done.publish' : savedMessage))
    if (!navigation.isFocused()) return
    if (ad) navigation.goBack()
    else navigation.replace('Ad', { adId: savedAd.id })
  }

  function handleInvalid(errors) {
    // An invalid text field receives the focus, which the category cannot.
    if (errors.category) scrollViewRef.current.scrollTo({ y: 0 })
  }

  function handleLeave(choice) {
    if (choice === 'discard') editor.deleteDraft()
    navigation.dispatch(leaveAction)
  }

  async function handleReset() {
    const isConfirmed = await askConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      isDestructive: true
    })
    if (isConfirmed) onReset()
  }

  const footer = (
    <>
      <PhotoUploadHint uploads={uploads} />
      <SubmitButton
        label={t(isUnpublished ? 'market.actions.publish' : 'market.editor.saveChanges')}
        error={submission.error}
        disabled={!uploads.isComplete}
        isLoading={submission.isPending}
        onPress={() => editor.submit(isUnpublished)}
      />
    </>
  )

  return (
    <Screen isModal title={title} footer={footer}>
      {/* An edit made while the request is pending would not be saved. */}
      <FormScrollView ref={scrollViewRef} style={submission.isPending && READ_ONLY_STYLE}>
        {editor.isRestored && (
          <Notice tone="info" icon="history" message={t('market.editor.restored')}>
            <Button
              variant="text"
              label={t('market.editor.startAgain')}
              onPress={handleReset}
              style={tw`-mb-3 -mt-1 px-0`}
            />
          </Notice>
        )}
        <PhotoField
          uploads={uploads}
          maxCount={INPUT_LIMITS.AdInput.photoUrls.maxItems}
          hint={t(
            uploads.photos.length > 1 ? 'market.editor.coverHint' : 'market.editor.photoHint'
          )}
        />
        <AdFields control={editor.control} />
        {isUnpublished && (
          <Button
            variant="tonal"
            icon="content-save-outline"
            label={t('market.editor.saveDraft')}
            disabled={!isOnline || !uploads.isComplete || submission.isPending}
            onPress={() => runAsMember(() => editor.submit(false))}
          />
        )}
      </FormScrollView>
      <LeaveEditorSheet
        isVisible={leaveAction !== null}
        onSelect={handleLeave}
        onDismiss={() => setLeaveAction(null)}
      />
    </Screen>
  )
}
