import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { api, INPUT_LIMITS } from '../../../store'
import { getCompassPoint } from '../../../tools/compass'
import { isReadingOutdated } from '../../../tools/wind'
import {
  FormScrollView,
  Notice,
  PhotoField,
  PhotoUploadHint,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useDiscardGuard,
  useFeedback,
  useFormat,
  useIdempotencyKey,
  usePhotoUploads
} from '../../../ui'
import { useReportCooldown } from '../useReportCooldown'
import { DirectionField } from './DirectionField'
import { SeaStateField } from './SeaStateField'
import { SpeedField } from './SpeedField'

const LIMITS = INPUT_LIMITS.ConditionReportInput
const DEFAULT_SPEED_KN = 10

/** Starts from the spot's current reading, so that the member only corrects it. */
function getDefaultValues({ latestReading }) {
  const values = { speedKn: DEFAULT_SPEED_KN, dir: null, seaState: null, comment: '' }
  if (!latestReading || isReadingOutdated(latestReading.time, Date.now())) return values
  const { speedKn, dirDeg } = latestReading
  return {
    ...values,
    speedKn: Math.min(LIMITS.speedKn.maximum, Math.round(speedKn)),
    dir: dirDeg == null ? null : getCompassPoint(dirDeg)
  }
}

export function ConditionReportForm({ spot }) {
  const { t } = useTranslation()
  const { formatDuration } = useFormat()
  const navigation = useNavigation()
  const { showMessage } = useFeedback()
  const scrollViewRef = useRef(null)
  const idempotencyKey = useIdempotencyKey()
  const cooldownMs = useReportCooldown(spot.id)
  const uploads = usePhotoUploads()
  const [createReport, creation] = api.endpoints.createConditionReport.useMutation()
  const { control, formState, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: getDefaultValues(spot)
  })
  const allowLeaving = useDiscardGuard(formState.isDirty || uploads.photos.length > 0)
  const isCoolingDown = cooldownMs > 0 && !creation.isSuccess

  async function submitReport(values) {
    const { error } = await createReport({
      spotId: spot.id,
      conditionReportInput: { ...values, photoUrl: uploads.photos[0]?.url, idempotencyKey }
    })
    if (error) {
      uploads.removePurgedPhotos(error)
      return
    }
    allowLeaving()
    showMessage(t('conditions.sent'))
    if (navigation.isFocused()) navigation.goBack()
  }

  function handleInvalid(errors) {
    // These fields cannot receive the focus, which would scroll them into view.
    if (errors.seaState || errors.dir) scrollViewRef.current.scrollTo({ y: 0 })
  }

  const footer = (
    <>
      {isCoolingDown && (
        <Notice
          icon="timer-sand"
          message={t('conditions.cooldown', { duration: formatDuration(cooldownMs) })}
        />
      )}
      <PhotoUploadHint uploads={uploads} />
      <SubmitButton
        label={t('conditions.send')}
        error={isCoolingDown ? undefined : creation.error}
        disabled={isCoolingDown || !uploads.isComplete}
        isLoading={formState.isSubmitting}
        onPress={handleSubmit(submitReport, handleInvalid)}
      />
    </>
  )

  return (
    <Screen isModal title={t('conditions.formTitle')} footer={footer}>
      <FormScrollView ref={scrollViewRef}>
        <Text variant="title" role="heading">
          {t('conditions.question', { spotName: spot.name })}
        </Text>
        <SeaStateField control={control} />
        <SpeedField control={control} />
        <DirectionField control={control} />
        <TextField
          multiline
          control={control}
          name="comment"
          label={t('conditions.comment')}
          hint={t('conditions.commentHint')}
          limits={LIMITS.comment}
        />
        <PhotoField uploads={uploads} maxCount={1} hint={t('conditions.photoHint')} />
      </FormScrollView>
    </Screen>
  )
}
