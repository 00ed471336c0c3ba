import type { ru } from './ru/index';

export type RussianTexts = typeof ru;

/** Kazakh has only the plural forms `_one` and `_other`; every other Russian key is required. */
type Translated<T> = {
  [K in keyof T as K extends `${string}_${'few' | 'many'}` ? never : K]: T[K] extends string
    ? string
    : Translated<T[K]>;
};

export type KazakhTexts = Translated<RussianTexts>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: RussianTexts };
  }
}
