import { getCamera } from '@/stores/cameras.store';
import { flushPromises, serveCamera } from '@/testing/app';
import { CAMERA_ID } from '@/testing/builders';
import { buildErrorReply, deferReply, mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import {
  endSnooze,
  renameCamera,
  setCategoryEnabled,
  setNotificationsEnabled,
  startSnooze,
} from './camera-settings';

jest.useFakeTimers();

const RENAME_ROUTE = `PATCH /cameras/${CAMERA_ID}/link`;
const PUT_PUSH_ROUTE = `PUT /cameras/${CAMERA_ID}/push`;
const DELETE_PUSH_ROUTE = `DELETE /cameras/${CAMERA_ID}/push`;

let relay;
const getRoutes = () => relay.requests.map(({ route }) => route);

beforeEach(() => {
  relay = mockRelay();
  serveCamera(relay);
  seedCamera();
});

describe('renameCamera', () => {
  test('renames on the relay and on the phone', async () => {
    relay.on(RENAME_ROUTE, { status: 204 });
    await renameCamera(CAMERA_ID, 'Gate');
    expect(relay.requests[0].data).toEqual({ name: 'Gate' });
    expect(getCamera(CAMERA_ID).name).toBe('Gate');
  });

  test('keeps the name after a refusal', async () => {
    relay.on(RENAME_ROUTE, buildErrorReply(400, 'invalid_request'));
    await expect(renameCamera(CAMERA_ID, 'Gate')).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(getCamera(CAMERA_ID).name).toBe('North field');
  });
});

describe('setNotificationsEnabled', () => {
  test('unregisters when turned off', async () => {
    await setNotificationsEnabled(CAMERA_ID, false);
    expect(getCamera(CAMERA_ID).notifyEnabled).toBe(false);
    expect(getRoutes()).toEqual([DELETE_PUSH_ROUTE]);
  });

  test('rolls back and registers again after a timeout', async () => {
    relay.on(DELETE_PUSH_ROUTE, 'timeout');
    await expect(
      setNotificationsEnabled(CAMERA_ID, false),
    ).rejects.toMatchObject({ code: 'timeout' });
    await flushPromises();

    expect(getCamera(CAMERA_ID).notifyEnabled).toBe(true);
    expect(getRoutes()).toEqual([DELETE_PUSH_ROUTE, PUT_PUSH_ROUTE]);
  });

  test('ends on what the relay accepted when two quick changes both fail', async () => {
    relay.on(DELETE_PUSH_ROUTE, 'timeout');
    relay.on(PUT_PUSH_ROUTE, 'timeout');
    await Promise.allSettled([
      setNotificationsEnabled(CAMERA_ID, false),
      setNotificationsEnabled(CAMERA_ID, true),
    ]);
    await flushPromises();
    expect(getCamera(CAMERA_ID).notifyEnabled).toBe(true);
  });

  test('sends a later change only after the earlier one is answered', async () => {
    const reply = deferReply();
    relay.on(DELETE_PUSH_ROUTE, reply.handler);
    setNotificationsEnabled(CAMERA_ID, false);
    await flushPromises();
    const lastChange = setNotificationsEnabled(CAMERA_ID, true);
    await flushPromises();
    expect(getRoutes()).toEqual([DELETE_PUSH_ROUTE]);

    reply.resolve({ status: 204 });
    await lastChange;
    expect(getRoutes()).toEqual([DELETE_PUSH_ROUTE, PUT_PUSH_ROUTE]);
  });
});

describe('categories and snooze', () => {
  const SNOOZE_END = '2027-01-11T07:00:00.000Z';
  const getRegistration = () => relay.getRequests(PUT_PUSH_ROUTE).at(-1).data;

  test('registers the categories that remain on', async () => {
    await Promise.all([
      setCategoryEnabled(CAMERA_ID, 'animal', false),
      setCategoryEnabled(CAMERA_ID, 'vehicle', false),
    ]);
    expect(getRegistration().enabledCategories).toEqual(['person']);
  });

  test('turns a category on again', async () => {
    await setCategoryEnabled(CAMERA_ID, 'animal', false);
    await setCategoryEnabled(CAMERA_ID, 'animal', true);
    expect(getRegistration().enabledCategories).toEqual([
      'person',
      'vehicle',
      'animal',
    ]);
  });

  test('keeps both when notifications are turned off and on', async () => {
    await setCategoryEnabled(CAMERA_ID, 'animal', false);
    await startSnooze(CAMERA_ID, Date.parse(SNOOZE_END));
    await setNotificationsEnabled(CAMERA_ID, false);
    await setNotificationsEnabled(CAMERA_ID, true);
    expect(getRegistration()).toMatchObject({
      enabledCategories: ['person', 'vehicle'],
      snoozedUntil: SNOOZE_END,
    });
  });

  test('ends a snooze', async () => {
    await startSnooze(CAMERA_ID, Date.parse(SNOOZE_END));
    await endSnooze(CAMERA_ID);
    expect(getRegistration().snoozedUntil).toBeUndefined();
  });

  test('still shows the snooze when the relay could not end it', async () => {
    await startSnooze(CAMERA_ID, Date.parse(SNOOZE_END));
    relay.on(PUT_PUSH_ROUTE, 'timeout');
    await expect(endSnooze(CAMERA_ID)).rejects.toMatchObject({
      code: 'timeout',
    });
    await flushPromises();
    expect(getCamera(CAMERA_ID).snoozedUntil).toBe(SNOOZE_END);
  });
});
