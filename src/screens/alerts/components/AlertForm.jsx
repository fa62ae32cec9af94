import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSelector } from 'react-redux'

import { api, selectHomeSpotId } from '../../../store'
import { useTheme } from '../../../styles'
import { MAX_ALERT_COUNT, WEEK_DAYS } from '../../../tools/alerts'
import {
  HeaderButton,
  Notice,
  Screen,
  SubmitButton,
  useDiscardGuard,
  useFeedback,
  useIdempotencyKey,
  useMemberGate
} from '../../../ui'
import { useAlertCount } from '../useAlerts'
import { useSavedAlertFeedback } from '../useSavedAlertFeedback'
import { DaysField } from './DaysField'
import { DirectionsField } from './DirectionsField'
import { HoursField } from './HoursField'
import { NextMatch } from './NextMatch'
import { SpeedRangeField } from './SpeedRangeField'
import { SpotField } from './SpotField'

const NEW_ALERT = {
  minKn: 15,
  maxKn: null,
  directions: [],
  activeDays: WEEK_DAYS,
  fromHour: null,
  toHour: null
}

function getFormValues({ spotId, minKn, maxKn, directions, activeDays, fromHour, toHour }) {
  const orderedDays = WEEK_DAYS.filter((day) => activeDays.includes(day))
  return { spotId, minKn, maxKn, directions, activeDays: orderedDays, fromHour, toHour }
}

/** Edits `alert`, or creates an alert when it is undefined. */
export function AlertForm({ alert, initialSpotId, spots }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const scrollViewRef = useRef(null)
  const { askConfirmation, showError, showMessage } = useFeedback()
  const { runAsMember } = useMemberGate()
  const showSavedFeedback = useSavedAlertFeedback()
  const idempotencyKey = useIdempotencyKey()
  const homeSpotId = useSelector(selectHomeSpotId)
  const alertCount = useAlertCount()
  const [createAlert, creation] = api.endpoints.createAlert.useMutation()
  const [updateAlert, update] = api.endpoints.updateAlert.useMutation()
  const [deleteAlert, deletion] = api.endpoints.deleteAlert.useMutation()
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: getFormValues(alert ?? { ...NEW_ALERT, spotId: initialSpotId ?? homeSpotId })
  })
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const isAtLimit = !alert && creation.isUninitialized && alertCount >= MAX_ALERT_COUNT

  function closeEditor() {
    allowLeaving()
    if (navigation.isFocused()) navigation.goBack()
  }

  async function saveAlert(values) {
    const { error } = alert
      ? await updateAlert({ alertId: alert.id, windAlertUpdateInput: values })
      : await createAlert({ windAlertInput: { ...values, idempotencyKey } })
    if (error) return
    closeEditor()
    showSavedFeedback()
  }

  function scrollToInvalidField(errors) {
    if (errors.spotId) scrollViewRef.current.scrollTo({ y: 0 })
    else scrollViewRef.current.scrollToEnd()
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('alerts.editor.deleteTitle'),
      message: t('alerts.editor.deleteMessage', { spotName: alert.spotName }),
      confirmLabel: t('common.delete'),
      isDestructive: true
    })
    if (!isConfirmed) return
    const { error } = await deleteAlert({ alertId: alert.id })
    if (error) return showError(error)
    closeEditor()
    showMessage(t('alerts.deleted'))
  }

  return (
    <Screen
      isModal
      title={t('alerts.editor.title')}
      actions={
        alert && (
          <HeaderButton
            icon="trash-can-outline"
            label={t('alerts.editor.delete')}
            disabled={deletion.isLoading}
            onPress={() => runAsMember(confirmDeletion)}
          />
        )
      }
      footer={
        <>
          {isAtLimit ? (
            <Notice message={t('errors.alert_limit_reached', { limit: MAX_ALERT_COUNT })} />
          ) : (
            <NextMatch control={control} />
          )}
          <SubmitButton
            label={t('alerts.editor.save')}
            error={creation.error ?? update.error}
            disabled={isAtLimit}
            isLoading={formState.isSubmitting}
            onPress={handleSubmit(saveAlert, scrollToInvalidField)}
          />
        </>
      }
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={tw`gap-3 px-4 py-3`}>
        <SpotField control={control} spots={spots} />
        <SpeedRangeField control={control} />
        <DirectionsField control={control} />
        <DaysField control={control} />
        <HoursField control={control} />
      </ScrollView>
    </Screen>
  )
}
