import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { View } from 'react-native'

const CANVAS_WIDTH_PIXELS = 1200
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }

async function loadDocument(uri) {
  // Imported lazily because Jest cannot load pdf.js. Importing the worker runs it in this thread.
  const [pdfjs] = await Promise.all([import('pdfjs-dist'), import('pdfjs-dist/build/pdf.worker')])
  const response = await caches.match(uri)
  const data = await response.arrayBuffer()
  return pdfjs.getDocument({ data, isEvalSupported: false }).promise
}

async function renderPage(pdfDocument, pageNumber, canvas) {
  const page = await pdfDocument.getPage(pageNumber)
  const scale = CANVAS_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width
  const viewport = page.getViewport({ scale })
  Object.assign(canvas, { width: viewport.width, height: viewport.height })
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise
}

/** Draws one page with pdf.js. It has no swipe, zoom or links; the app's own buttons turn pages. */
export function PdfView({ ref, uri, initialPage, onPageChange, onError, style }) {
  const canvasRef = useRef(null)
  const [pdfDocument, setPdfDocument] = useState(null)
  const [pageNumber, setPageNumber] = useState(initialPage)
  const reportPage = useEffectEvent(onPageChange)
  const reportError = useEffectEvent(onError)
  useImperativeHandle(ref, () => ({ setPage: setPageNumber }), [])

  useEffect(() => {
    loadDocument(uri).then(setPdfDocument, reportError)
  }, [uri])

  useEffect(() => {
    if (!pdfDocument) return
    reportPage(pageNumber)
    renderPage(pdfDocument, pageNumber, canvasRef.current).catch(reportError)
  }, [pdfDocument, pageNumber])

  return (
    <View style={style}>
      {/* pdf.js cannot draw on a canvas that is still in use, so each page gets a new one. */}
      <canvas key={pageNumber} ref={canvasRef} style={CANVAS_STYLE} />
    </View>
  )
}
