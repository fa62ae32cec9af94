import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { getPointDegrees } from '../../../tools/compass'
import { Avatar, PhotoViewer, Picture, Text, Touchable, useFormat, WindPill } from '../../../ui'
import { ConditionReportMenu } from './ConditionReportMenu'

export function ConditionReportRow({ report, now }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatAge, unitLabel } = useFormat()
  const [isPhotoOpen, setIsPhotoOpen] = useState(false)
  const authorName = report.author.displayName
  const windText =
    report.speedKn === 0
      ? t('conditions.calm')
      : t('conditions.windFrom', { unit: unitLabel, point: t(`compass.${report.dir}`) })

  return (
    <View style={tw`gap-2 border-t border-divider pb-3 pt-1`}>
      <View style={tw`-mb-1 -mr-3 flex-row items-center gap-2`}>
        <Avatar name={authorName} size={28} />
        <Text variant="smallStrong" style={tw`flex-1`}>
          {authorName}
          <Text variant="small" color="textMuted">
            {` · ${formatAge(report.createdAt, now)}`}
          </Text>
        </Text>
        <ConditionReportMenu report={report} />
      </View>
      <View style={tw`flex-row items-center gap-2`}>
        <WindPill speedKn={report.speedKn} dirDeg={getPointDegrees(report.dir)} />
        <Text variant="smallStrong" style={tw`flex-1`}>
          {`${windText} · ${t(`conditions.seaStates.${report.seaState}`)}`}
        </Text>
      </View>
      {report.comment !== '' && <Text>{report.comment}</Text>}
      {report.photoUrl && (
        <Touchable
          aria-label={t('conditions.enlargePhoto', { name: authorName })}
          onPress={() => setIsPhotoOpen(true)}
        >
          <Picture url={report.thumbnailUrl} style={tw`aspect-2/1 rounded-thumbnail`} />
        </Touchable>
      )}
      {isPhotoOpen && (
        <PhotoViewer urls={[report.photoUrl]} onClose={() => setIsPhotoOpen(false)} />
      )}
    </View>
  )
}
