import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { useTheme } from '../../styles'
import { Button } from '../Button'
import { Notice } from '../Notice'

/** Says why `source`, 'camera' or 'library', gave no photo, and how to grant a permission. */
export function PickFailureNotice({ source, failure }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  if (failure !== 'denied') return <Notice message={t(`photos.${failure}`)} style={tw`mt-2`} />
  return (
    <Notice icon="camera-off-outline" message={t(`photos.denied.${source}`)} style={tw`mt-2`}>
      <Button
        variant="text"
        label={t('common.openSettings')}
        onPress={() => Linking.openSettings()}
        style={tw`-mb-2 px-0`}
      />
    </Notice>
  )
}
