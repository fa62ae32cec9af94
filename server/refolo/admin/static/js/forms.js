// Enhances every form marked `data-editor`: upload progress, errors in place, unsaved changes.

import { postForm, readFailure } from './requests.js'

function showErrors(form, { page, message }) {
  for (const errorElement of form.querySelectorAll('.field-error[id]')) {
    errorElement.textContent = page.getElementById(errorElement.id)?.textContent ?? ''
    const control = form.querySelector(`[aria-describedby~="${errorElement.id}"]`)
    control.setAttribute('aria-invalid', String(errorElement.textContent !== ''))
  }
  const summary = form.querySelector('#form-error')
  summary.textContent = message
  const firstInvalidControl = form.querySelector('[aria-invalid=true]')
  const focusTarget = firstInvalidControl ?? summary
  focusTarget.scrollIntoView({ block: 'center' })
  focusTarget.focus()
}

/** After a conflict, the next save is based on the revision that the editor was told about. */
function updateRevision(form, page) {
  const revisionElement = page.getElementById('revision')
  if (revisionElement) form.querySelector('#revision').replaceWith(revisionElement)
}

function enhanceEditorForm(form) {
  const saveButton = form.querySelector('.form-actions button')
  const progressBar = form.querySelector('.form-actions progress')
  let hasUnsavedChanges = false

  function setSaving(isSaving) {
    saveButton.disabled = isSaving
    progressBar.hidden = !isSaving
  }

  form.addEventListener('input', () => {
    hasUnsavedChanges = true
  })
  // A half-typed time in a hidden field would block the submission without any message.
  form.addEventListener('change', () => {
    for (const input of form.querySelectorAll('.scheduled-only input')) {
      input.disabled = !input.checkVisibility()
    }
  })
  // A page restored from the back-forward cache would keep its save button disabled.
  window.addEventListener('pageshow', () => setSaving(false))
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedChanges) event.preventDefault()
  })
  form.addEventListener('submit', async (event) => {
    event.preventDefault()
    setSaving(true)
    const request = await postForm(form.action, new FormData(form), ({ loaded, total }) => {
      progressBar.value = loaded / total
    })
    if (request.status === 204) {
      hasUnsavedChanges = false
      window.location.assign(request.getResponseHeader('Location'))
      return
    }
    setSaving(false)
    const failure = readFailure(request)
    updateRevision(form, failure.page)
    showErrors(form, failure)
  })
}

function enhanceFileInput(input) {
  input.addEventListener('change', () => {
    const [file] = input.files
    const isTooLarge = file?.size > Number(input.dataset.maxBytes)
    input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : '')
    input.reportValidity()

    const preview = document.getElementById(`${input.id}-preview`)
    if (preview && file) {
      preview.src = URL.createObjectURL(file)
      preview.hidden = false
    }
  })
}

document.querySelectorAll('form[data-editor]').forEach(enhanceEditorForm)
document.querySelectorAll('form[data-editor] [data-max-bytes]').forEach(enhanceFileInput)
