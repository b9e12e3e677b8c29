import { screen } from '@testing-library/react-native';

import { setDataPlan } from '@/actions/viewing';
import { buildStatus, CAMERA_ID } from '@/testing/builders';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { DataPlanWarning } from './DataPlanWarning';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const renderWarning = (dataMonthMB, planGB) => {
  seedCamera({ status: buildStatus({ dataMonthMB }) });
  setDataPlan(CAMERA_ID, planGB);
  return renderScreen(<DataPlanWarning cameraId={CAMERA_ID} />);
};

test.each([
  ['without a plan', 9000, null],
  ['below 80%', 819, 1],
])('shows nothing %s', async (_, dataMonthMB, planGB) => {
  await renderWarning(dataMonthMB, planGB);

  expect(screen.toJSON()).toBeNull();
});

test.each([
  [820, '4G plan running low'],
  [1024, '4G plan used up'],
])('warns at %d MB of a 1 GB plan', async (dataMonthMB, title) => {
  await renderWarning(dataMonthMB, 1);

  expect(screen.getByText(title)).toBeOnTheScreen();
});
