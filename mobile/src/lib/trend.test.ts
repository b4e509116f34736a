import { addCalendarDays } from '@laneworth/core/calendar';
import { WHOLESALE_AVERAGE } from '@laneworth/core/valuation';
import { expect, it } from 'vitest';
import { buildTrendSegments, getMovement, summarizeTrend } from './trend';
import { buildTrendGeometry } from './trend-geometry';

/** `amountsByDay` maps a day offset to that day's amount. */
function createHistory(amountsByDay) {
  return Object.entries(amountsByDay).map(([offset, amount]) => ({
    date: addCalendarDays('2026-01-01', Number(offset)),
    figures: Array(11).fill(amount),
  }));
}

function buildSegments(amountsByDay, dayCount = 365) {
  return buildTrendSegments(createHistory(amountsByDay), WHOLESALE_AVERAGE, dayCount);
}

const listAmounts = (segments) => segments.map((segment) => segment.map(({ amount }) => amount));

it('breaks the line at a day with no value', () => {
  expect(listAmounts(buildSegments([10, null, 30]))).toEqual([[10], [30]]);
});

it('breaks the line across a week with no files', () => {
  expect(listAmounts(buildSegments({ 0: 10, 7: 20 }))).toEqual([[10], [20]]);
});

it('connects the line across a weekend', () => {
  expect(listAmounts(buildSegments({ 0: 10, 3: 20 }))).toEqual([[10, 20]]);
});

it('ends the period on the newest day', () => {
  expect(listAmounts(buildSegments([10, 20, 30, 40], 2))).toEqual([[20, 30, 40]]);
});

it('summarizes high, low and change', () => {
  expect(summarizeTrend(buildSegments([200, 250, 100, 150]).flat())).toMatchObject({
    high: 250,
    low: 100,
    change: -50,
    changePercent: -25,
    pointCount: 4,
  });
});

it.each([
  [{ 0: 1000, 30: 900 }, -100],
  [{ 0: 1000, 32: 900 }, -100],
  [{ 0: 1000, 29: 900 }, null],
  [{ 0: 1000, 200: 900 }, null],
  [{ 0: null, 30: 900 }, null],
])('gives %j a 30-day movement of %j', (amountsByDay, expected) => {
  expect(getMovement(createHistory(amountsByDay), WHOLESALE_AVERAGE, 30)).toBe(expected);
});

it.each([
  [{ 10: 900, 100: 800 }, ['Feb', 'Mar', 'Apr']],
  [{ 0: 900, 2: 800 }, ['Jan 1', 'Jan 2', 'Jan 3']],
  [{ 0: 900 }, ['Jan 1']],
])('labels the date axis of %j with %j', (amountsByDay, expected) => {
  const segments = buildSegments(amountsByDay);
  const plot = { left: 0, right: 300, top: 0, bottom: 200 };
  const { xTicks } = buildTrendGeometry(segments, summarizeTrend(segments.flat()), plot);
  expect(xTicks.map(({ label }) => label)).toEqual(expected);
});
