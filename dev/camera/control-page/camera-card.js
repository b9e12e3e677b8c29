import { sendRequest, showToast } from './api.js';

const BACKLOG_PASSAGE_COUNT = 40;

const template = document.querySelector('#camera');

const getField = (card, name) => card.querySelector(`[data-field="${name}"]`);

const readInput = (input) => {
  if (input.type === 'checkbox') return input.checked;
  return input.type === 'range' ? input.valueAsNumber : input.value;
};

const writeInput = (input, value) => {
  if (input.type === 'checkbox') input.checked = value;
  else if (input.type === 'radio') input.checked = input.value === value;
  else if (!input.matches(':active')) input.value = value ?? 0;
};

const getStatusText = ({ state, isConnected, isProbing, isStreaming }) => {
  if (!state.isPoweredOn) return 'Powered off';
  if (!state.hasNetwork) return 'No network';
  if (!isConnected) return 'Connecting…';
  if (isStreaming) return 'Streaming';
  return isProbing ? 'Probing the signal' : 'Connected';
};

const updateTalk = (card, { talkDurationMs, utterances }) => {
  getField(card, 'talk').textContent = talkDurationMs
    ? `Speaking · ${(talkDurationMs / 1000).toFixed(1)} s`
    : 'Silent';
  const list = getField(card, 'utterances');
  for (const { fileName, startedAt } of utterances.slice(
    list.childElementCount,
  )) {
    const row = Object.assign(document.createElement('div'), {
      className: 'row value',
    });
    const player = Object.assign(new Audio(`/talk/${fileName}`), {
      controls: true,
    });
    row.append(new Date(startedAt).toLocaleTimeString('en-GB'), player);
    list.prepend(row);
  }
};

export const updateCard = (card, camera) => {
  const { state, detection, queuedPassageCount } = camera;
  const queueText = queuedPassageCount ? ` · ${queuedPassageCount} queued` : '';
  card.classList.toggle('connected', camera.isConnected);
  card.querySelector('.actions').disabled = !state.isPoweredOn;
  getField(card, 'status').textContent = getStatusText(camera) + queueText;
  getField(card, 'detection').textContent =
    `${detection.enabled ? 'On' : 'Off'} · ${detection.level}`;
  getField(card, 'battery').textContent =
    state.batteryPct === null ? 'Not reported' : `${state.batteryPct}%`;
  updateTalk(card, camera);
  for (const input of card.querySelectorAll('input')) {
    writeInput(input, state[input.name]);
  }
};

export const createCard = ({ id, label, site, activationCode }) => {
  const path = `/cameras/${id}`;
  const card = template.content.firstElementChild.cloneNode(true);
  card.id = id;
  card.ariaLabel = label;
  getField(card, 'label').textContent = label;
  getField(card, 'picture').src = `/scenes/${site}-day-horse-grazing.jpg`;
  getField(card, 'code').textContent = activationCode.match(/.{4}/g).join('-');

  getField(card, 'copy').addEventListener('click', async () => {
    await navigator.clipboard.writeText(activationCode);
    showToast('Code copied');
  });
  getField(card, 'backlog').addEventListener('click', async () => {
    await sendRequest('POST', `${path}/backlog`, {
      passageCount: BACKLOG_PASSAGE_COUNT,
    });
    showToast(`Uploading ${BACKLOG_PASSAGE_COUNT} passages from yesterday`);
  });
  getField(card, 'reboot').addEventListener('click', async () => {
    await sendRequest('POST', `${path}/reboot`);
    showToast('Rebooted with detection on at medium');
  });
  card.addEventListener('change', async ({ target }) => {
    const changes = { [target.name]: readInput(target) };
    updateCard(card, await sendRequest('PATCH', path, changes));
  });
  for (const button of card.querySelectorAll('[data-category]')) {
    button.addEventListener('click', async () => {
      const { category } = button.dataset;
      const passage = await sendRequest('POST', `${path}/passages`, {
        category,
      });
      showToast(passage.sentence);
    });
  }
  return card;
};
