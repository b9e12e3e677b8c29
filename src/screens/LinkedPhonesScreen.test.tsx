import { act, screen } from '@testing-library/react-native';

import { useConnectionStore } from '@/stores/connection.store';
import { CAMERA_ID, DAY_MS, getPastTime } from '@/testing/builders';
import { pressButton } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { LinkedPhonesScreen } from './LinkedPhonesScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));
jest.useFakeTimers();

const LIST_ROUTE = `GET /cameras/${CAMERA_ID}/links`;
const REVOKE_ROUTE = `DELETE /cameras/${CAMERA_ID}/links/lost`;
const linkedAt = new Date('2026-12-24T12:00:00').toISOString();
const lost = {
  id: 'lost',
  phoneLabel: 'Pixel 8',
  linkedAt,
  lastUsedAt: getPastTime(3 * DAY_MS),
  isCurrent: false,
};
const current = {
  id: 'current',
  phoneLabel: 'iPhone 15',
  linkedAt,
  lastUsedAt: getPastTime(0),
  isCurrent: true,
};

let relay;

beforeEach(() => {
  relay = mockRelay();
  seedCamera();
});

test('offers Retry when the list cannot be loaded', async () => {
  relay.on(LIST_ROUTE, 'timeout');
  await renderScreen(<LinkedPhonesScreen />);
  relay.on(LIST_ROUTE, { data: [current] });
  await pressButton('Retry');
  expect(screen.getByText('iPhone 15')).toBeOnTheScreen();
});

describe('with two phones', () => {
  beforeEach(async () => {
    relay.on(LIST_ROUTE, { data: [lost, current] });
    await renderScreen(<LinkedPhonesScreen />);
  });

  test('shows the link date and last use', () => {
    expect(
      screen.getByText('Linked 24 Dec 2026, 12:00 Last used 3 days ago'),
    ).toBeOnTheScreen();
  });

  test('marks this phone, and offers to revoke only the other', () => {
    expect(screen.getByText('This phone')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Revoke/ }),
    ).toHaveAccessibleName('Revoke Pixel 8');
  });

  test('revokes nothing without a confirmation', async () => {
    await pressButton('Revoke Pixel 8');
    await pressButton('Cancel');
    expect(relay.getRequests(REVOKE_ROUTE)).toEqual([]);
  });

  test('drops a phone once it is revoked', async () => {
    relay.on(REVOKE_ROUTE, { status: 204 });
    relay.on(LIST_ROUTE, { data: [current] });
    await pressButton('Revoke Pixel 8');
    await pressButton('Revoke phone');
    expect(screen.queryByText(/Pixel 8/)).toBeNull();
  });

  test('says that the phone may still have access after a timeout', async () => {
    relay.on(REVOKE_ROUTE, 'timeout');
    await pressButton('Revoke Pixel 8');
    await pressButton('Revoke phone');
    expect(
      screen.getByText('The phone may still have access'),
    ).toBeOnTheScreen();
  });

  test('does not age the last use while offline', () => {
    act(() => useConnectionStore.setState({ hasNetwork: false }));
    expect(screen.getByText(/Last known use/)).toBeOnTheScreen();
  });

  test('keeps the list offline, and says why revoking is disabled', () => {
    act(() => useConnectionStore.setState({ hasNetwork: false }));
    expect(
      screen.getByRole('button', { name: 'Revoke Pixel 8' }),
    ).toBeDisabled();
    expect(
      screen.getByText('Revoking a phone needs a connection.'),
    ).toBeOnTheScreen();
  });
});
