const SHOWN_MS = 5000;

let timer;

export function showToast(message) {
  const toast = document.getElementById('toast');
  toast.textContent = message;
  clearTimeout(timer);
  timer = setTimeout(() => toast.replaceChildren(), SHOWN_MS);
}

export const showFailure = error => showToast(error.message);
