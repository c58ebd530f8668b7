// The server refuses an oversized form without reading it, so it could not return the typed text.
for (const input of document.querySelectorAll('input[type=file]')) {
  input.addEventListener('change', () => {
    const maxBytes = Number(input.form.dataset.maxUploadBytes);
    const totalBytes = [...input.files].reduce((sum, file) => sum + file.size, 0);
    const message = `Choose at most ${Math.floor(maxBytes / 2 ** 20)} MB of files.`;
    input.setCustomValidity(totalBytes > maxBytes ? message : '');
    input.reportValidity();
  });
}

document.querySelector('.is-invalid')?.scrollIntoView({ block: 'center' });
