const PREVIEW_DELAY_MS = 300;
const PROGRESS_INTERVAL_MS = 1000;
const RESUBMIT_DELAY_MS = 5000;
const BYTES_PER_MEGABYTE = 2 ** 20;

/** Shows the server's rendering of the field that `data-preview-of` names. */
function attachPreview(preview) {
  const field = document.getElementById(preview.dataset.previewOf);
  let timeoutId;
  let abortController;

  async function refreshPreview() {
    abortController?.abort();
    abortController = new AbortController();
    try {
      const response = await fetch(preview.dataset.previewUrl, {
        method: 'POST',
        body: new URLSearchParams({
          csrf_token: field.form.elements.csrf_token.value,
          text: field.value,
        }),
        redirect: 'error',
        signal: abortController.signal,
      });
      if (response.ok) {
        preview.innerHTML = (await response.text()).trim();
      } else {
        preview.textContent =
          response.status === 413
            ? 'This is too long.'
            : "The preview isn't available right now.";
      }
    } catch (error) {
      if (error.name !== 'AbortError') {
        preview.textContent = "The preview isn't available right now.";
      }
    }
  }

  field.addEventListener('input', () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refreshPreview, PREVIEW_DELAY_MS);
  });
  if (field.value) refreshPreview();
}

/** Updates the progress of a running import, and reloads when it ends. */
async function pollProgress(progress) {
  const response = await fetch(location.href).catch(() => null);
  if (response && response.status < 500) {
    const page = new DOMParser().parseFromString(
      await response.text(),
      'text/html'
    );
    const currentProgress = page.querySelector('[data-progress]');
    if (!currentProgress) return location.reload();
    progress.replaceChildren(...currentProgress.childNodes);
  }
  setTimeout(pollProgress, PROGRESS_INTERVAL_MS, progress);
}

/** Refuses an oversized file before it is uploaded. */
function limitFileSize(input) {
  const maxBytes = Number(input.dataset.maxBytes);
  input.addEventListener('change', () => {
    input.setCustomValidity(
      input.files[0]?.size > maxBytes
        ? `Choose a file of up to ${maxBytes / BYTES_PER_MEGABYTE} MB.`
        : ''
    );
    input.reportValidity();
  });
}

/** Makes the browser ask before typed text is left behind. */
function guardUnsavedChanges(form) {
  form.addEventListener('input', () => (form.dataset.unsaved = 'true'));
  form.addEventListener('submit', () => (form.dataset.unsaved = 'false'));
  window.addEventListener('beforeunload', event => {
    if (form.dataset.unsaved === 'true') event.preventDefault();
  });
}

/** Asks for `data-confirmation`, and keeps a double click from posting twice. */
function handleSubmit(event) {
  const { confirmation } = event.target.dataset;
  if (confirmation && !confirm(confirmation)) {
    event.preventDefault();
  } else if (event.target.method === 'post' && event.submitter) {
    const button = event.submitter;
    button.disabled = true;
    setTimeout(() => (button.disabled = false), RESUBMIT_DELAY_MS);
  }
}

document.querySelectorAll('[data-preview-of]').forEach(attachPreview);
document.querySelectorAll('[data-progress]').forEach(pollProgress);
document.querySelectorAll('[data-max-bytes]').forEach(limitFileSize);
document.querySelectorAll('[data-unsaved]').forEach(guardUnsavedChanges);
document.addEventListener('submit', handleSubmit);
