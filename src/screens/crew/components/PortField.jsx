import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useSpots } from '../../../store'
import { useTheme } from '../../../styles'
import { ChipGroup, TextField } from '../../../ui'

/** Free text, since a boat may leave from anywhere, with the region's ports as shortcuts. */
export function PortField({ form, limits }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { data: spots = [] } = useSpots()
  const port = useWatch({ control: form.control, name: 'port' })
  const options = spots
    .filter((spot) => spot.kind === 'port')
    .map(({ name }) => ({ value: name, label: name }))

  return (
    <View>
      <TextField
        control={form.control}
        name="port"
        label={t('crew.fields.port')}
        limits={limits}
        autoCapitalize="words"
      />
      <ChipGroup
        label={t('crew.editor.regionPorts')}
        options={options}
        value={port}
        onChange={(name) => form.setValue('port', name, { shouldValidate: true })}
        style={tw`-mx-4 -mt-1`}
      />
    </View>
  )
}
