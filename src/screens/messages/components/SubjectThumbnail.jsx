import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Icon, Picture } from '../../../ui'

const ICON_BY_SUBJECT_TYPE = { ad: 'tag-outline', crew: 'sail-boat' }

export function SubjectThumbnail({ thread, size }) {
  const { tw } = useTheme()
  const icon = ICON_BY_SUBJECT_TYPE[thread.subjectType]
  const style = [tw`rounded-thumbnail`, { width: size, height: size }]

  if (thread.subjectType === 'ad' || !thread.subject) {
    return <Picture url={thread.subject?.thumbnailUrl} icon={icon} style={style} />
  }
  return (
    <View style={[tw`items-center justify-center bg-primary-container`, style]}>
      <Icon name={icon} size={size / 2} color="onPrimaryContainer" />
    </View>
  )
}
