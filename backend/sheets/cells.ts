import { clockTime, day } from '@boxing/core/schemas/fields';
import { MAX_PARTICIPANT_NUMBER } from '@boxing/core/schemas/sheets';
import { fold } from '@boxing/core/search/words';
import { dayFromTyped } from '@boxing/core/typed-day';
import type { Level, Sex } from '@boxing/core/vocabulary';
import { z } from 'zod';
import { keyOf } from './headings';

/** Cells as secretaries type them. A message goes on from the quoted cell: `"13.13.2012" is not a date`. */

function cell<T>(read: (text: string) => T | undefined, problem: string): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value === undefined) context.addIssue(problem);
    return value ?? z.NEVER;
  });
}

function oneOf<T extends string>(words: Record<T, RegExp>, problem: string): z.ZodType<T, string> {
  return cell((text) => (Object.keys(words) as T[]).find((value) => words[value].test(keyOf(text))), problem);
}

export const sexCell = oneOf<Sex>(
  {
    M: /^(m|male|м|муж.*|юнош[аи]|мальчики?|ер|ерлер|еркек|ул|улдар)$/,
    F: /^(f|female|ж|жен.*|дев(ушк|очк)[аи]|аиел|аиелдер|кыз|кыздар)$/,
  },
  'is not a sex. Write М or Ж, or ер or әйел.',
);

export const levelCell = oneOf<Level>(
  {
    novice: /^(novice|нович(ок|ки)|начинающ.*|жанадан.*|бастаушы.*)$/,
    experienced: /^(experienced|опытн.*|тажирибели.*)$/,
  },
  'is not a level. Write новички or опытные, or жаңадан бастағандар or тәжірибелілер.',
);

/** "12", "№ 12", and "12.0" or "1 200" from a formatted column. */
function wholeNumber(text: string): number | undefined {
  const digits = /^(?:№ ?)?(\d+|\d{1,3}(?: \d{3})+)(?:[.,]0{0,2})?$/.exec(text)?.[1]?.replaceAll(' ', '');
  return digits && Number(digits) <= MAX_PARTICIPANT_NUMBER ? Number(digits) : undefined;
}

export const numberCell = cell(wholeNumber, `is not a whole number up to ${MAX_PARTICIPANT_NUMBER}.`);

export function countCell(max: number): z.ZodType<number, string> {
  return cell((text) => {
    const count = wholeNumber(text);
    return count && count <= max ? count : undefined;
  }, `is not a whole number from 1 to ${max}.`);
}

/** Takes the unit off "45,5 кг". */
export const measureCell = z
  .string()
  .transform((text): string | number => text.replace(/ ?(кг|келі|см|kg|cm)\.?$/i, ''));

export const dateCell = z
  .string()
  .overwrite((text) => text.replace(/[ T]0?0:00(:00)?$/, ''))
  .refine((text) => {
    const [, first, second] = /^0?(\d\d?)\/0?(\d\d?)\/\d{4}$/.exec(text) ?? [];
    return first === second || Number(first) > 12 || Number(second) > 12;
  }, 'may have the day or the month first. Write it with dots, the day first: 12.03.2027.')
  .refine(
    (text) => !/^\d\d?[./-]\d\d?[./-]\d\d$/.test(text),
    'has a short year, which could be read in more than one way. Write it in full: 12.03.2027.',
  )
  .pipe(
    cell(
      (text) => day.safeParse(dayFromTyped(text).replace(/^(\d{4})[./](\d\d)[./]/, '$1-$2-')).data,
      'is not a date. Write it as 12.03.2027.',
    ),
  );

export const timeCell = cell((text) => {
  const [, hours, minutes] = /^(\d\d?)[:.-](\d\d)(?::00)?$/.exec(text) ?? [];
  return clockTime.safeParse(`${hours?.padStart(2, '0')}:${minutes}`).data;
}, 'is not a time. Write it with a colon, on the 24-hour clock: 14:05.');

const WEIGHT_CLASS =
  /^(?:(?<before>\+|свыше|св\.?|более)|-|до|[\d.,]+ ?-)? ?(?<kg>\d{2,3}(?:[.,]\d\d?)?) ?(?<plus>\+)? ?(?:кг\.?|kg|кели)?(?:(?<after> ?\+|-?ден жогары)|-?(?:ге|га)? деиин)?$/;

/** "46", "до 46 кг", "44–46" and "46 келіге дейін" are -46; "80+" and "свыше 80" are +80. */
export const weightClassCell = cell((text) => {
  const parts = WEIGHT_CLASS.exec(fold(text).replace(/[\u2010-\u2015\u2212]/g, '-'))?.groups;
  return (
    parts && `${parts.before || parts.plus || parts.after ? '+' : '-'}${Number(parts.kg!.replace(',', '.'))}`
  );
}, 'is not a weight class. Write it as 46 or до 46, or as 80+ for the heaviest.');

/** A participant's number, or the winner of the bout with a number. */
export type CornerCell = { participant: number } | { winnerOf: number };

export const cornerCell = cell((text): CornerCell | undefined => {
  const participant = wholeNumber(text);
  if (participant !== undefined) return { participant };
  const [, russian, kazakh] =
    /^(?:поб(?:едитель)?(?:пары|боя)?№?(\d+)|№?(\d+)(?:жуп(?:тын)?)?женимпазы?)$/.exec(keyOf(text)) ?? [];
  const number = russian ?? kazakh;
  return number ? { winnerOf: Number(number) } : undefined;
}, 'is not a corner. Write the participant’s number, or "победитель 12" or "12 жеңімпазы" for the winner of bout 12.');
