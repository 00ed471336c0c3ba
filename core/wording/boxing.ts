import type { Bout, Category, Standing } from '../schemas/public';
import type { Translate } from '../texts/translator';
import { parseWeightClass } from '../tournament/categories';
import type { Place } from '../vocabulary';
import { decimal, dotted } from './phrases';

export function fullName(boxer: { surname: string; name: string }): string {
  return boxer.name ? `${boxer.surname} ${boxer.name}` : boxer.surname;
}

/** "до 57 кг" */
export function weightClassName(t: Translate, weightClass: string): string {
  const { kg, over } = parseWeightClass(weightClass);
  return t(over ? 'boxing.overKg' : 'boxing.upToKg', { value: decimal(kg) });
}

/** "до 46 кг · 2012–2013 · муж. · новички" */
export function categoryName(t: Translate, category: Category): string {
  return dotted(
    weightClassName(t, category.weightClass),
    category.ageGroup,
    t(`boxing.sexGroup.${category.sex}`),
    t(`boxing.level.${category.level}`),
  );
}

export function stageName(t: Translate, stage: number): string {
  const named = (['final', 'semifinal', 'quarterfinal'] as const)[stage];
  return named ? t(`boxing.stage.${named}`) : t('boxing.stage.earlier', { pairs: 2 ** stage });
}

export function placeName(t: Translate, place: Place): string {
  return t('boxing.place', { place: place[0] });
}

/** "ринг 2 · пара №47"; empty while the bout has neither. */
export function ringAndNumber(t: Translate, { ring, number }: Pick<Bout, 'ring' | 'number'>): string {
  return dotted(
    ring !== null && t('boxing.ring', { ring }),
    number !== null && t('boxing.boutNumber', { number }),
  );
}

/** How a finished or cancelled bout ended for one of its boxers: "победа по очкам". */
export function outcomeText(t: Translate, bout: Bout, boxerId: string): string {
  if (bout.status === 'cancelled') return t('boxing.boutCancelled');
  return t(`boxing.${bout.winnerId === boxerId ? 'win' : 'loss'}.${bout.resultType ?? 'unknown'}`);
}

export function standingName(t: Translate, { state, place }: Pick<Standing, 'state' | 'place'>): string {
  return state === 'medal' && place ? placeName(t, place) : t(`boxing.standing.${state}`);
}
