import { dataPlanFormSchema, getMonthForecast, getPlanUse } from './data-plan';

test.each([
  ['0,5', 0.5],
  ['0.5', 0.5],
  [' 2 ', 2],
  [',5', 0.5],
  ['2 GB', 2],
  ['\u00a010go\n', 10],
  ['２', 2],
  ['1000', 1000],
])('reads the plan size %j as %d GB', (text, planGB) => {
  expect(dataPlanFormSchema.parse({ planGB: text })).toEqual({ planGB });
});

test.each([
  '',
  'two',
  '-1',
  '0',
  '0.05',
  '1001',
  '1,000',
  '1.2.3',
  '1 5',
  '1e2',
  '500 MB',
])('refuses the plan size %j', (text) => {
  expect(dataPlanFormSchema.safeParse({ planGB: text }).success).toBe(false);
});

test.each([
  [4095, 'normal'],
  [4096, 'high'],
  [5119, 'high'],
  [5120, 'exceeded'],
])('rates %d MB of a 5 GB plan as %s', (monthMB, level) => {
  expect(getPlanUse(monthMB, 5).level).toBe(level);
});

describe('getMonthForecast', () => {
  const getTime = (date, hour = 0) => new Date(2027, 0, date, hour).getTime();
  const LAST_YEAR = '2026-06-01T00:00:00Z';

  test.each([
    ['this month’s rate', getTime(4), 210, 2170],
    ['the rate of the last 30 days early in the month', getTime(1), 0, 1550],
    ['the rest of the last day', getTime(31, 12), 610, 620],
  ])('uses %s', (_, now, monthMB, forecastMB) => {
    expect(
      getMonthForecast({ monthMB, last30DaysMB: 1500 }, LAST_YEAR, now),
    ).toBe(forecastMB);
  });

  test('counts a new camera’s days from its link', () => {
    const linkedAt = new Date(getTime(20)).toISOString();

    expect(
      getMonthForecast(
        { monthMB: 500, last30DaysMB: 500 },
        linkedAt,
        getTime(25),
      ),
    ).toBe(1200);
  });
});
