import { render } from '@testing-library/react-native'
import Pdf from 'react-native-pdf'

import { PdfView } from './pdf'

jest.mock('react-native-pdf', () => jest.fn(() => null))

function renderPdf(props) {
  render(<PdfView uri="file:///cache/a.pdf" initialPage={5} {...props} />)
  return Pdf.mock.lastCall[0]
}

it('opens the local file at the initial page', () => {
  expect(renderPdf()).toMatchObject({ source: { uri: 'file:///cache/a.pdf' }, page: 5 })
})

it('turns off the default that trusts every certificate', () => {
  expect(renderPdf().trustAllCerts).toBe(false)
})

it('reports the page number of a page change', () => {
  const onPageChange = jest.fn()

  renderPdf({ onPageChange }).onPageChanged(6, 12)

  expect(onPageChange).toHaveBeenCalledWith(6)
})

it('reports a file that cannot be read', () => {
  const onError = jest.fn()
  const error = new Error('Load pdf failed.')

  renderPdf({ onError }).onError(error)

  expect(onError).toHaveBeenCalledWith(error)
})
