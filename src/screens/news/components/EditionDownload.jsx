import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCachedEdition, selectIsOnline } from '../../../store'
import { useTheme } from '../../../styles'
import { Button, Notice, Text, useFormat } from '../../../ui'
import { formatIssueMonth, formatMegabytes } from '../formats'
import { EditionCover } from './EditionCover'
import { ProgressBar } from './ProgressBar'

/** `file` is the result of `useEditionFile`. */
export function EditionDownload({ edition, file }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const format = useFormat()
  const navigation = useNavigation()
  const isOnline = useSelector(selectIsOnline)
  const isCached = useSelector((state) => selectCachedEdition(state, edition.id) !== undefined)
  // A cached edition opens within a few frames, too briefly to show a download.
  if (isCached && !file.failure && file.receivedByteCount === 0) return null

  return (
    <ScrollView contentContainerStyle={tw`items-center gap-4 p-8`}>
      <EditionCover edition={edition} style={tw`w-3/5 max-w-64`} />
      <Text variant="title">{formatIssueMonth(edition.issueDate, format)}</Text>
      {file.failure ? (
        <>
          <Notice
            tone="error"
            message={t(`news.reader.failures.${isOnline ? file.failure : 'offline'}`)}
            style={tw`w-full`}
          />
          <Button icon="refresh" label={t('common.retry')} onPress={file.retry} style={tw`px-6`} />
        </>
      ) : (
        <>
          <ProgressBar
            fraction={file.receivedByteCount / edition.byteCount}
            label={t('news.reader.downloading')}
          />
          <Text variant="small" color="textMuted" style={tw`text-center`}>
            {t('news.reader.progress', {
              received: formatMegabytes(file.receivedByteCount, format),
              total: formatMegabytes(edition.byteCount, format)
            })}
          </Text>
          <Button
            variant="tonal"
            label={t('common.cancel')}
            onPress={() => navigation.goBack()}
            style={tw`px-6`}
          />
        </>
      )}
    </ScrollView>
  )
}
