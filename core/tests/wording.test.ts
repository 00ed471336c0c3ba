import { expect, test } from 'vitest';
import { translator } from '../texts/translator';
import { hallInstant, MINUTE } from '../time';
import { stageName, weightClassName } from '../wording/boxing';
import { dateRange, dayName, timeLeftText } from '../wording/dates';

const [ru, kk] = [translator('ru'), translator('kk')];

test('weight classes and rounds read as they do in the hall', () => {
  expect(['-38.5', '+100', '92+'].map((limit) => weightClassName(ru, limit))).toEqual([
    'до 38,5 кг',
    'свыше 100 кг',
    'свыше 92 кг',
  ]);
  expect(weightClassName(kk, '-52')).toBe('52 келіге дейін');
  expect([0, 1, 2, 3].map((stage) => stageName(ru, stage))).toEqual([
    'финал',
    'полуфинал',
    '1/4 финала',
    '1/8 финала',
  ]);
});

test('dates and counts are worded in both languages', () => {
  expect(['2027-03-13', '2027-03-20', '2026-12-31'].map((day) => dayName(ru, day, '2027-03-12'))).toEqual([
    'завтра',
    '20 марта',
    '31 декабря 2026',
  ]);
  expect(dateRange(kk, '2027-03-12', '2027-03-14')).toBe('2027 ж. 12–14 наурыз');
  expect(dateRange(ru, '2027-03-30', '2027-04-01')).toBe('30 марта – 1 апреля 2027');
  expect(timeLeftText(ru, 65 * MINUTE)).toBe('через 1 ч 5 мин');
  expect([1, 2, 5].map((count) => ru('boxing.bouts', { count }))).toEqual(['1 бой', '2 боя', '5 боёв']);
});

test('a value that looks like a placeholder stays text', () => {
  expect(ru('boxing.ring', { ring: '$t(boxing.today) {{ring}} <b>' })).toBe(
    'ринг $t(boxing.today) {{ring}} <b>',
  );
});

test("hall time follows the tournament's offset", () => {
  const instant = Date.parse('2027-03-12T19:30:00Z');
  expect(['+05:00', '-03:30'].map((offset) => hallInstant(instant, offset))).toEqual([
    '2027-03-13T00:30:00+05:00',
    '2027-03-12T16:00:00-03:30',
  ]);
});
