import type { Category } from '../schemas/public';
import { LEVELS, SEXES } from '../vocabulary';
import { compareKnown } from './bouts';

export function parseWeightClass(weightClass: string): { kg: number; over: boolean } {
  return { kg: Math.abs(parseFloat(weightClass.replace(',', '.'))), over: weightClass.includes('+') };
}

/** -38.5, -100, +100 */
export function compareWeightClasses(a: string, b: string): number {
  const [first, second] = [parseWeightClass(a), parseWeightClass(b)];
  return first.kg - second.kg || Number(first.over) - Number(second.over);
}

export function compareCategories(a: Category, b: Category): number {
  return (
    compareKnown(a.ageGroup, b.ageGroup) ||
    SEXES.indexOf(a.sex) - SEXES.indexOf(b.sex) ||
    LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) ||
    compareWeightClasses(a.weightClass, b.weightClass) ||
    compareKnown(a.id, b.id)
  );
}
