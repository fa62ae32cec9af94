import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { isReadingOutdated } from '../../../tools/wind'
import { Notice, SelectField, useClock } from '../../../ui'

export function SpotField({ control, spots }) {
  const { t } = useTranslation()
  const now = useClock()
  const { field, fieldState } = useController({
    control,
    name: 'spotId',
    rules: { required: t('alerts.editor.spotRequired') }
  })
  const lacksLiveReading = ({ latestReading }) =>
    !latestReading || isReadingOutdated(latestReading.time, now)
  const selectedSpot = spots.find(({ id }) => id === field.value)

  return (
    <>
      <SelectField
        label={t('alerts.editor.spot')}
        options={spots.map((spot) => ({
          value: spot.id,
          label: spot.name,
          description: lacksLiveReading(spot) && t('alerts.editor.noReadingLabel')
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {selectedSpot && lacksLiveReading(selectedSpot) && (
        <Notice message={t('alerts.editor.noReadingNotice')} />
      )}
    </>
  )
}
