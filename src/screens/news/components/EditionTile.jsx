import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectCachedEdition, selectEditionPage } from '../../../store'
import { useTheme } from '../../../styles'
import { Tag, Text, Touchable, useFormat } from '../../../ui'
import { formatIssueMonth, formatMegabytes } from '../formats'
import { EditionCover } from './EditionCover'

export function EditionTile({ edition }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const format = useFormat()
  const navigation = useNavigation()
  const isCached = useSelector((state) => selectCachedEdition(state, edition.id) !== undefined)
  const pageNumber = useSelector((state) => selectEditionPage(state, edition.id))
  const { pageCount } = edition
  const details = [
    pageNumber > 1
      ? t('news.reader.pageIndicator', { pageNumber, pageCount })
      : t('news.newsstand.pageCount', { count: pageCount }),
    !isCached && formatMegabytes(edition.byteCount, format)
  ]

  return (
    <Touchable
      onPress={() => navigation.navigate('Reader', { editionId: edition.id })}
      style={tw`gap-0.5 p-2 pb-3`}
    >
      <EditionCover edition={edition} style={tw`mb-2`} />
      <Text variant="overline" color="accent">
        {formatIssueMonth(edition.issueDate, format)}
      </Text>
      <Text variant="subtitle">{edition.title}</Text>
      <Text variant="small" color="textMuted">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {isCached && (
        <Tag
          tone="primary"
          icon="check-circle"
          label={t('news.newsstand.availableOffline')}
          style={tw`mt-1`}
        />
      )}
    </Touchable>
  )
}
