const TOAST_DURATION_MS = 3000;

const toast = document.querySelector('#toast');
let toastTimer;

export const showToast = (text) => {
  toast.textContent = text;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => (toast.textContent = ''), TOAST_DURATION_MS);
};

/** Calls the control API; rejects with the response's `message` on an error status. */
export const sendRequest = async (method, path, body) => {
  const response = await fetch(`/api${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const result = response.status === 204 ? undefined : await response.json();
  if (!response.ok) throw new Error(result.message);
  return result;
};

window.addEventListener('unhandledrejection', (event) =>
  showToast(event.reason.message),
);
