// Progress for long work. Either attribute takes an optional label.
//   <form data-busy>: shows progress until the next page loads, and ignores a second submit.
//   <a data-download>, <form method="get" data-download>: shows progress until the file is saved.

/** Marks `element` busy and returns the function that ends that state. */
function showProgress(element, label) {
  const panel = document.createElement('div');
  const elapsedTime = document.createElement('span');
  const startTime = Date.now();
  panel.className = 'rk-progress';
  panel.role = 'status';
  elapsedTime.className = 'rk-muted';
  elapsedTime.ariaHidden = 'true';
  panel.append(label, elapsedTime, document.createElement('progress'));
  document.body.append(panel);
  element.ariaBusy = 'true';
  const timer = setInterval(() => {
    elapsedTime.textContent = ` ${Math.round((Date.now() - startTime) / 1000)} s`;
  }, 1000);

  function hideProgress() {
    clearInterval(timer);
    panel.remove();
    element.ariaBusy = null;
  }
  // The Back button restores the page as it was left.
  window.addEventListener('pagehide', hideProgress, { once: true });
  return hideProgress;
}

async function downloadFile(element, url) {
  const hideProgress = showProgress(element, element.dataset.download || 'Preparing the file…');
  try {
    const response = await fetch(url);
    const fileName = response.headers.get('Content-Disposition')?.match(/filename="(.+)"/)?.[1];
    if (!fileName) {
      // The response is a page, such as a form with errors or the sign-in page.
      window.location.assign(url);
      return;
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  } catch {
    window.alert('The file could not be downloaded. Check the connection and try again.');
  } finally {
    hideProgress();
  }
}

document.addEventListener('submit', (event) => {
  const form = event.target;
  if (form.ariaBusy === 'true') {
    event.preventDefault();
  } else if ('download' in form.dataset) {
    event.preventDefault();
    const url = new URL(form.getAttribute('action') ?? '', window.location.href);
    url.search = new URLSearchParams(new FormData(form, event.submitter)).toString();
    void downloadFile(form, url);
  } else if (form.matches('[data-busy], .warn-unsaved-form')) {
    // The class marks Django's add and change forms, where a second submit adds a second record.
    showProgress(form, form.dataset.busy || 'Working…');
  }
});

document.addEventListener('click', (event) => {
  const link = event.target.closest('a[data-download]');
  if (!link) return;
  event.preventDefault();
  if (link.ariaBusy !== 'true') void downloadFile(link, link.href);
});

// Pages such as the timesheet take seconds to compute for a large company. A form page is left out,
// because its prompt about unsaved changes can cancel the navigation.
document.addEventListener('click', (event) => {
  const link = event.target.closest('#nav-sidebar-apps a');
  const opensNewTab = event.ctrlKey || event.metaKey || event.shiftKey;
  if (link && !opensNewTab && !document.querySelector('.warn-unsaved-form'))
    showProgress(link, 'Loading…');
});

// <input type="file" data-max-size="bytes"> refuses a larger file before it is uploaded.
document.addEventListener('change', ({ target: input }) => {
  const maxSize = Number(input.dataset.maxSize);
  if (input.files?.[0]?.size > maxSize) {
    window.alert(`${input.files[0].name} is larger than ${maxSize / 1024 / 1024} MB.`);
    input.value = '';
  }
});

// A map copies a position as "3.1106, 101.6654", which a number input would run together.
document.addEventListener('paste', (event) => {
  if (!event.target.matches?.('#id_lat, #id_lng')) return;
  const text = event.clipboardData.getData('text');
  const [, lat, lng] = text.match(/(-?\d+\.\d+)\s*[, ]\s*(-?\d+\.\d+)/) ?? [];
  if (!lat) return;
  event.preventDefault();
  const { elements } = event.target.form;
  // Six decimals are a tenth of a metre.
  elements.lat.value = Number(Number(lat).toFixed(6));
  elements.lng.value = Number(Number(lng).toFixed(6));
});

// Select2 replaces an autocomplete's <select> with elements that its <label> does not name.
window.addEventListener('load', () => {
  window.django?.jQuery?.(() => {
    for (const select of document.querySelectorAll('select.select2-hidden-accessible')) {
      const parts = select.nextElementSibling.querySelectorAll('[role=combobox], [role=textbox]');
      for (const part of parts) part.ariaLabel = select.labels[0]?.innerText;
    }
  });
});
