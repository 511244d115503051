// Live preview and picture upload for media/markdown_widget.html.

const PREVIEW_DELAY_MS = 300;

function initializeMarkdownEditor(editor) {
  const textarea = editor.querySelector('textarea');
  // Kept out of the document: unfold's listener on every file input throws without its own markup.
  const fileInput = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
  });
  const status = editor.querySelector('[role=status]');
  const preview = editor.querySelector('.rk-markdown');
  let previewTimer;

  function postField(url, name, value) {
    const body = new FormData();
    body.append('csrfmiddlewaretoken', textarea.form.elements.csrfmiddlewaretoken.value);
    body.append(name, value);
    // A redirect leads to the sign-in page.
    return fetch(url, { method: 'POST', body, redirect: 'error' });
  }

  async function updatePreview() {
    const text = textarea.value;
    const response = await postField(editor.dataset.previewUrl, 'text', text).catch(() => null);
    const html = response?.ok ? await response.text() : 'The preview could not be loaded.';
    // The server escapes any HTML in the text.
    if (text === textarea.value) preview.innerHTML = html;
  }

  async function uploadPicture() {
    status.textContent = 'Uploading…';
    try {
      const response = await postField(editor.dataset.uploadUrl, 'file', fileInput.files[0]);
      const { url, error } = await response.json();
      status.textContent = error ?? '';
      if (url) {
        const index = textarea.selectionEnd;
        textarea.setRangeText(`\n\n![](${url})\n\n`, index, index, 'end');
        await updatePreview();
      }
    } catch {
      status.textContent = 'The picture could not be uploaded. Try again.';
    }
    fileInput.value = '';
  }

  textarea.addEventListener('input', () => {
    clearTimeout(previewTimer);
    previewTimer = setTimeout(updatePreview, PREVIEW_DELAY_MS);
  });
  editor.querySelector('button').addEventListener('click', () => fileInput.click());
  fileInput.addEventListener('change', uploadPicture);
  void updatePreview();
}

document.addEventListener('DOMContentLoaded', () => {
  document.querySelectorAll('.rk-markdown-editor').forEach(initializeMarkdownEditor);
});
