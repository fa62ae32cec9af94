import Pdf from 'react-native-pdf'

/**
 * Shows the local file `uri` one page at a time, with pinch zoom. Page numbers start at 1.
 * `ref.current.setPage(pageNumber)` moves to a page; changing `initialPage` reloads the document.
 */
export function PdfView({ ref, uri, initialPage, onPageChange, onLinkPress, onError, style }) {
  return (
    <Pdf
      ref={ref}
      source={{ uri }}
      page={initialPage}
      horizontal
      enablePaging
      maxScale={4}
      trustAllCerts={false}
      showsHorizontalScrollIndicator={false}
      renderActivityIndicator={() => null}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onPressLink={onLinkPress}
      onError={onError}
      style={style}
    />
  )
}
