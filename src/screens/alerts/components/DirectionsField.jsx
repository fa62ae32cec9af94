import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useTheme } from '../../../styles'
import { toggleValue } from '../../../tools/alerts'
import { COMPASS_POINTS } from '../../../tools/compass'
import { Button, Card } from '../../../ui'
import { CompassSelector } from '../CompassSelector'
import { useAlertFormat } from '../useAlertFormat'

const MAX_SUMMARY_LENGTH = 24

export function DirectionsField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDirections } = useAlertFormat()
  const { value: directions, onChange } = useController({ control, name: 'directions' }).field
  const summary = formatDirections(directions)
  const countText = t('alerts.editor.directionCount', { count: directions.length })

  return (
    <Card title={t('alerts.editor.directions')}>
      <CompassSelector
        label={t('alerts.editor.directions')}
        selectedPoints={directions}
        centerText={summary.length > MAX_SUMMARY_LENGTH ? countText : summary}
        onToggle={(point) => onChange(toggleValue(COMPASS_POINTS, directions, point))}
      />
      {directions.length > 0 && (
        <Button
          variant="text"
          label={t('alerts.editor.clearDirections')}
          onPress={() => onChange([])}
          style={tw`absolute right-0 top-1`}
        />
      )}
    </Card>
  )
}
