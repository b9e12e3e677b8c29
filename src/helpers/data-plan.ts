import dayjs from 'dayjs';
import { z } from 'zod';

import { MEGABYTES_PER_GIGABYTE } from './amounts';
import type { DataUsage } from './data-usage';

const MIN_PLAN_GB = 0.1;
const MAX_PLAN_GB = 1000;
const WARNING_PERCENT = 80;
/** Fewer days of a month do not give a reliable rate. */
const MIN_RATE_DAYS = 3;

/** Two decimals at most, so that "1,000" is refused rather than read as 1. */
const DECIMAL_PATTERN = /^(\d+\.?|\d*\.\d{1,2})$/;

const normalizePlanSize = (text: string): string =>
  text
    .normalize('NFKC')
    .trim()
    .replace(/\s*G[BO]?$/i, '')
    .replace(',', '.');

export const dataPlanFormSchema = z.object({
  planGB: z
    .string()
    .transform(normalizePlanSize)
    .pipe(z.string().regex(DECIMAL_PATTERN, 'Enter a number, such as 2 or 0.5'))
    .transform(Number)
    .refine(
      (planGB) => planGB >= MIN_PLAN_GB && planGB <= MAX_PLAN_GB,
      `Enter ${MIN_PLAN_GB} to ${MAX_PLAN_GB} GB`,
    ),
});

export const PLAN_LEVEL_COLORS = {
  normal: 'accent',
  high: 'warning',
  exceeded: 'danger',
} as const;

export interface PlanUse {
  planMB: number;
  /** Rounded down, so that 100 means used up. */
  percent: number;
  level: keyof typeof PLAN_LEVEL_COLORS;
}

export const getPlanUse = (monthMB: number, planGB: number): PlanUse => {
  const planMB = planGB * MEGABYTES_PER_GIGABYTE;
  const percent = Math.floor((monthMB * 100) / planMB);
  if (percent >= 100) return { planMB, percent, level: 'exceeded' };
  return {
    planMB,
    percent,
    level: percent >= WARNING_PERCENT ? 'high' : 'normal',
  };
};

/** The month's total if the remaining days use as much as the past ones. */
export const getMonthForecast = (
  { monthMB, last30DaysMB }: Pick<DataUsage, 'monthMB' | 'last30DaysMB'>,
  linkedAt: string,
  now: number,
): number => {
  const monthStart = dayjs(now).startOf('month');
  // With no use before this month, the camera was installed during it.
  const isFirstMonth = last30DaysMB <= monthMB && monthStart.isBefore(linkedAt);
  const elapsedDays = dayjs(now).diff(
    isFirstMonth ? linkedAt : monthStart,
    'day',
    true,
  );
  const remainingDays = monthStart.add(1, 'month').diff(now, 'day', true);
  const monthRate = monthMB / Math.max(1, elapsedDays);
  const dailyMB =
    elapsedDays >= MIN_RATE_DAYS
      ? monthRate
      : Math.max(monthRate, last30DaysMB / 30);
  return monthMB + dailyMB * remainingDays;
};
