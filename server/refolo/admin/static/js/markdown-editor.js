// The article editor: formatting buttons, image upload and the server-rendered preview.

import { postForm, readFailure } from './requests.js'

const editor = document.getElementById('markdown-editor')
const textArea = editor.querySelector('textarea')
const toolbar = editor.querySelector('[role=toolbar]')
const preview = editor.querySelector('.article-preview')
const statusLine = editor.querySelector('[role=status]')
const errorLine = editor.querySelector('.field-error')
const imageInput = document.getElementById('inline-image')
const imageButton = document.getElementById('insert-image')
const writeButton = document.getElementById('show-source')
const previewButton = document.getElementById('show-preview')

/** Surrounds the selection, or `placeholder` when nothing is selected, and selects it. */
function wrapSelection({ before, after = '', placeholder }) {
  const { selectionStart, selectionEnd, value } = textArea
  const selectedText = value.slice(selectionStart, selectionEnd)
  // Markdown ignores an emphasis marker that follows a space, so trailing spaces stay outside.
  const innerText = selectedText.trimEnd() || placeholder
  const replacementEnd = selectionStart + selectedText.trimEnd().length
  textArea.setRangeText(before + innerText + after, selectionStart, replacementEnd)
  const innerStart = selectionStart + before.length
  textArea.focus()
  textArea.setSelectionRange(innerStart, innerStart + innerText.length)
  textArea.dispatchEvent(new Event('input', { bubbles: true }))
}

/** Like `wrapSelection`, in a paragraph of its own. */
function wrapSelectionAsBlock({ before, after = '', placeholder }) {
  const precedingText = textArea.value.slice(0, textArea.selectionStart)
  const startsParagraph = precedingText === '' || precedingText.endsWith('\n\n')
  const separator = startsParagraph ? '' : '\n\n'
  wrapSelection({ before: separator + before, after: `${after}\n\n`, placeholder })
}

function setPreviewVisible(isVisible) {
  preview.hidden = !isVisible
  textArea.hidden = isVisible
  toolbar.hidden = isVisible
  previewButton.setAttribute('aria-pressed', String(isVisible))
  writeButton.setAttribute('aria-pressed', String(!isVisible))
}

/** Posts one value. Returns the response text, or null after showing the failure. */
async function postValue(url, name, value) {
  const formData = new FormData()
  formData.set(name, value)
  errorLine.textContent = ''
  const request = await postForm(url, formData)
  if (request.status === 200) return request.responseText
  errorLine.textContent = readFailure(request).message
  return null
}

async function showPreview() {
  const html = await postValue(editor.dataset.previewUrl, 'body_md', textArea.value)
  if (html === null) return
  // The server renders Markdown with raw HTML disabled.
  preview.innerHTML = html
  setPreviewVisible(true)
}

async function uploadImage() {
  const [file] = imageInput.files
  imageInput.value = ''
  if (file.size > Number(imageInput.dataset.limitBytes)) {
    errorLine.textContent = imageInput.dataset.sizeMessage
    return
  }
  imageButton.disabled = true
  statusLine.textContent = 'Uploading the image…'
  const responseText = await postValue(editor.dataset.imageUrl, 'image', file)
  imageButton.disabled = false
  statusLine.textContent = ''
  if (responseText === null) return
  const { url } = JSON.parse(responseText)
  wrapSelectionAsBlock({ before: '![', after: `](${url})`, placeholder: 'Describe the image' })
}

for (const button of toolbar.querySelectorAll('[data-before]')) {
  const wrap = 'block' in button.dataset ? wrapSelectionAsBlock : wrapSelection
  button.addEventListener('click', () => wrap(button.dataset))
}
imageButton.addEventListener('click', () => imageInput.click())
imageInput.addEventListener('change', uploadImage)
previewButton.addEventListener('click', showPreview)
writeButton.addEventListener('click', () => setPreviewVisible(false))
// The browser cannot report a constraint violation on a hidden field.
textArea.addEventListener('invalid', () => setPreviewVisible(false))
