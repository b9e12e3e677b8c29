import { addViewing, getDataUsage } from './data-usage';

const NOW = new Date(2027, 0, 10, 17, 48).getTime();
const COUNTERS = {
  dataMonthMB: 520,
  data30dMB: 1620,
  reportedAt: new Date(NOW).toISOString(),
};

const NO_VIEWING = { thisPhone: {}, otherPhones: {} };

describe('getDataUsage', () => {
  test('adds viewing at 1.5 MB a minute', () => {
    expect(
      getDataUsage(
        COUNTERS,
        {
          thisPhone: { '2027-01-01': 600, '2027-01-10': 4200 },
          otherPhones: { '2027-01-09': 400 },
        },
        NOW,
      ),
    ).toEqual({
      cameraMB: 520,
      viewingMB: 120,
      otherViewingMB: 10,
      monthMB: 650,
      last30DaysMB: 1750,
    });
  });

  test('counts last month’s viewing only in the last 30 days', () => {
    expect(
      getDataUsage(
        COUNTERS,
        { ...NO_VIEWING, thisPhone: { '2026-12-11': 6000, '2026-12-12': 600 } },
        NOW,
      ),
    ).toMatchObject({ monthMB: 520, last30DaysMB: 1635 });
  });

  test('ignores a report that is older than the last 30 days', () => {
    const reportedAt = new Date(2026, 11, 1).toISOString();

    expect(
      getDataUsage({ ...COUNTERS, reportedAt }, NO_VIEWING, NOW).last30DaysMB,
    ).toBe(0);
  });

  test('does not show last month’s report as this month’s use', () => {
    const reportedAt = '2026-12-31T23:59:00Z';

    expect(
      getDataUsage({ ...COUNTERS, reportedAt }, NO_VIEWING, NOW).monthMB,
    ).toBe(0);
  });
});

describe('addViewing', () => {
  test('adds to today', () => {
    expect(addViewing({ '2027-01-09': 7, '2027-01-10': 10 }, 5, NOW)).toEqual({
      '2027-01-09': 7,
      '2027-01-10': 15,
    });
  });

  test('drops days that no estimate covers', () => {
    expect(addViewing({ '2026-12-01': 7 }, 5, NOW)).toEqual({
      '2027-01-10': 5,
    });
  });
});
