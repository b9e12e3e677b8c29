import { sendRequest, showToast } from './api.js';
import { createCard, updateCard } from './camera-card.js';

const REFRESH_INTERVAL_MS = 1000;

const cardList = document.querySelector('#cameras');
const resetButton = document.querySelector('#reset');

const refreshCameras = async () => {
  const cameras = await sendRequest('GET', '/cameras');
  for (const card of [...cardList.children]) {
    if (!cameras.some(({ id }) => id === card.id)) card.remove();
  }
  for (const camera of cameras) {
    const card =
      document.getElementById(camera.id) ??
      cardList.appendChild(createCard(camera));
    updateCard(card, camera);
  }
};

resetButton.addEventListener('click', async () => {
  if (!window.confirm('Unlink every phone and restore the fixtures?')) return;
  resetButton.disabled = true;
  try {
    await sendRequest('POST', '/reset');
    showToast('Fixtures restored');
  } finally {
    resetButton.disabled = false;
  }
});

setInterval(refreshCameras, REFRESH_INTERVAL_MS);
refreshCameras();
