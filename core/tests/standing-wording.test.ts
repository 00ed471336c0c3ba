import { expect, test } from 'vitest';
import { clashesOf, mostUrgentFirst } from '../following/urgency';
import { translator } from '../texts/translator';
import { HOUR } from '../time';
import { ownTimeText, standingHint, standingLine } from '../wording/standing';
import { countdownText, startLine } from '../wording/start';
import { at, FIRST_DAY } from './support/tournaments';

const t = translator('ru');
const now = Date.parse(at('10:00'));
const aBout = (time: string, changes = {}) =>
  ({
    tournamentId: 'cup',
    status: 'scheduled',
    day: FIRST_DAY,
    ring: 1,
    plannedAt: at(time),
    estimatedAt: null,
    boutsAhead: 3,
    ...changes,
  }) as never;
const aBoxer = (id: string, state: string, nextBout = null as never, lastBout: object | null = null) =>
  ({ id, surname: id, standing: { state, nextBout, lastBout } }) as never;

test('an estimate stands beside the planned time, never in its place', () => {
  const line = startLine(t, aBout('10:40', { estimatedAt: at('10:55') }), { now, utcOffset: '+05:00' });
  expect(line).toBe('сегодня ≈\u00A010:55 (по расписанию 10:40)');
});

test('a pair list gives a rough start, the pair and the opening, and a near start to the minute', () => {
  const opening = {
    sharesTime: true,
    opensAt: at('10:30'),
    number: 18,
    blue: { surname: 'Ким' },
    redBoxerId: 'a',
  };
  const lineAt = (time: string) =>
    standingLine(t, aBoxer('a', 'queued', aBout('10:30', { ...opening, estimatedAt: at(time) })), now);
  expect(lineAt('12:42')).toBe(
    'Сегодня ≈\u00A012:40 · ринг 1 · пара №18 · начало боёв в 10:30 · соперник Ким',
  );
  expect(lineAt('10:42')).toContain('10:42');
});

test('a planned time that has passed is not "any moment"', () => {
  expect(countdownText(t, aBout('09:30'), now)).toBeNull();
  expect(countdownText(t, aBout('09:30', { status: 'preparing', boutsAhead: 1 }), now)).toBe('вот-вот');
});

test('a phone in another zone also sees its own time and day', () => {
  expect(ownTimeText(t, at('10:40'), 5 * HOUR, now)).toBeNull();
  expect(ownTimeText(t, at('10:40'), 3 * HOUR, now)).toBe('по часам телефона 08:40');
  expect(ownTimeText(t, at('23:30'), 6 * HOUR, now)).toBe('по часам телефона завтра 00:30');
});

test('a fresh result stays above a distant bout, and below a close one', () => {
  const boxers = [
    aBoxer('idle', 'not_entered'),
    aBoxer('later', 'scheduled', aBout('15:00')),
    aBoxer('lost', 'out', undefined, { finishedAt: at('09:50') }),
    aBoxer('soon', 'scheduled', aBout('10:30')),
    aBoxer('boxing', 'in_ring', aBout('10:50', { status: 'called' })),
  ];
  expect(mostUrgentFirst(boxers, now).map(({ id }) => id)).toEqual([
    'boxing',
    'soon',
    'lost',
    'later',
    'idle',
  ]);
});

test('only close bouts in different rings clash', () => {
  const boxers = [
    aBoxer('a', 'scheduled', aBout('10:30')),
    aBoxer('b', 'scheduled', aBout('10:35', { ring: 2 })),
    aBoxer('c', 'scheduled', aBout('11:00')),
    aBoxer('d', 'scheduled', aBout('11:05')),
  ];
  expect([...clashesOf(boxers, now).keys()]).toEqual(['a', 'b']);
});

test('a beaten semifinalist hears of the bronze before the final is boxed', () => {
  const hintAfter = (stage: number) => standingHint(t, { state: 'out', lastBout: { stage } } as never);
  expect(hintAfter(1)).toContain('бронза');
  expect(hintAfter(2)).toBe('На этом турнире боёв больше не будет.');
});
