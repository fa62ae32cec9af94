import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../../services'
import { editionPageChanged, selectEditionPage } from '../../../store'
import { useTheme } from '../../../styles'
import { IconButton, Slider, Text } from '../../../ui'
import { useOpenLink } from '../hooks/useOpenLink'

export function EditionPages({ edition, uri, onError }) {
  const { id: editionId, pageCount } = edition
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { PdfView } = useServices().pdf
  const dispatch = useDispatch()
  const openLink = useOpenLink()
  const viewRef = useRef(null)
  const pageNumber = useSelector((state) => selectEditionPage(state, editionId))
  const [initialPage] = useState(pageNumber)
  const pageIndicator = t('news.reader.pageIndicator', { pageNumber, pageCount })

  const handlePageChange = (nextPageNumber) =>
    dispatch(editionPageChanged({ editionId, pageNumber: nextPageNumber }))

  function goToPage(nextPageNumber) {
    // The view reports a page only once it shows it, which would lose a quick second tap.
    handlePageChange(nextPageNumber)
    viewRef.current.setPage(nextPageNumber)
  }

  return (
    <>
      <PdfView
        ref={viewRef}
        uri={uri}
        initialPage={initialPage}
        onPageChange={handlePageChange}
        onLinkPress={openLink}
        onError={onError}
        style={tw`flex-1 bg-surface-variant`}
      />
      <View style={tw`px-1 pt-2`}>
        <Text variant="smallStrong" aria-live="polite" style={tw`text-center`}>
          {pageIndicator}
        </Text>
        <View style={tw`flex-row items-center`}>
          <IconButton
            icon="chevron-left"
            color="primary"
            label={t('news.reader.previousPage')}
            disabled={pageNumber === 1}
            onPress={() => goToPage(pageNumber - 1)}
          />
          <View style={tw`flex-1`}>
            <Slider
              values={[pageNumber]}
              min={1}
              max={pageCount}
              labels={[t('news.reader.page')]}
              formatValue={() => pageIndicator}
              onChange={([nextPageNumber]) => goToPage(nextPageNumber)}
            />
          </View>
          <IconButton
            icon="chevron-right"
            color="primary"
            label={t('news.reader.nextPage')}
            disabled={pageNumber === pageCount}
            onPress={() => goToPage(pageNumber + 1)}
          />
        </View>
      </View>
    </>
  )
}
