// Copies the value of a `data-copy` button to the clipboard.

const CONFIRMATION_MS = 2000

for (const button of document.querySelectorAll('[data-copy]')) {
  const icon = button.querySelector('use')
  const copyIconUrl = icon.getAttribute('href')
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy)
    icon.setAttribute('href', copyIconUrl.replace('#copy', '#check'))
    setTimeout(() => icon.setAttribute('href', copyIconUrl), CONFIRMATION_MS)
  })
}
