import { fold } from '@boxing/core/search/words';

/** Each column's headings: Russian, Kazakh, then other spellings. The first two are the ones that messages suggest. */
const HEADINGS = {
  boxers: {
    number: '№ участника|Қатысушы №|Номер участника|Қатысушы нөмірі|Стартовый номер',
    surname: 'Фамилия|Тегі',
    name: 'Имя|Аты|Есімі',
    fullName: 'Фамилия и имя|Тегі, аты|Фамилия, имя|ФИО|ФИ|ТАӘ|Фамилия, имя, отчество',
    birthDate: 'Дата рождения|Туған күні|Дата рожд.|Д.Р.|День рождения',
    sex: 'Пол|Жынысы',
    heightCm: 'Рост|Бойы',
    club: 'Клуб|Клубы|Команда|Командасы',
    city: 'Город|Қаласы|Қала',
    ageGroup: 'Возрастная группа|Жас тобы|Возрастная категория|Жас санаты',
    level: 'Уровень|Деңгейі|Деңгей',
    weightClass: 'Весовая категория|Салмақ дәрежесі|Салмақ санаты|Вес. категория|Вес. кат.|В/К',
    weightKg: 'Вес|Салмағы|Салмақ|Заявленный вес',
    line: 'Жребий|Жеребе|Строка в сетке|№ жребия|Номер жребия|Жеребьёвка|Жеребе №|Жеребе нөмірі',
    id: 'ID|ID',
  },
  bouts: {
    number: '№ пары|Жұп №|Номер пары|Пара|Пара №|Жұп|Жұп нөмірі|№ боя|Номер боя|Жекпе-жек №',
    day: 'Дата|Күні|День',
    time: 'Время|Уақыты|Уақыт|Начало',
    ring: 'Ринг|Ринг|№ ринга|Ринг №|Шаршы алаң',
    red: 'Красный угол|Қызыл бұрыш|Красный|Қызыл',
    blue: 'Синий угол|Көк бұрыш|Синий|Көк',
  },
};

export type SheetKind = keyof typeof HEADINGS;

const SHEET_KINDS = Object.keys(HEADINGS) as SheetKind[];

/** Text as it is compared: without case, spaces, punctuation or the difference between қ and к. */
export function keyOf(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}№]/gu, '');
}

/** "Вес, кг" and "Рост (см)" lose their units. */
function headingKey(heading: string): string {
  return keyOf(heading.replace(/\(.*\)|[,\s]\s*(кг|см|келі)\.?\s*$/gisu, ''));
}

const FIELDS = Object.fromEntries(
  SHEET_KINDS.map((kind) => [
    kind,
    new Map(
      Object.entries(HEADINGS[kind]).flatMap(([field, headings]) =>
        headings.split('|').map((heading) => [headingKey(heading), field]),
      ),
    ),
  ]),
);

const BARE_NUMBER = ['№', 'N', 'No', 'Номер', 'Нөмірі'].map(keyOf);

/** The field of each cell, if the row were a header. A bare "№" is the number unless another column says that it is. */
function fieldsOf(kind: SheetKind, row: string[]): (string | undefined)[] {
  const keys = row.map(headingKey);
  const fields = keys.map((key) => FIELDS[kind]!.get(key));
  if (fields.includes('number')) return fields;
  return fields.map((field, column) => (BARE_NUMBER.includes(keys[column]!) ? 'number' : field));
}

export function suggestedHeading(kind: SheetKind, field: string): string {
  const [russian, kazakh] = (HEADINGS[kind] as Record<string, string>)[field]!.split('|');
  return russian === kazakh ? `"${russian}"` : `"${russian}" or "${kazakh}"`;
}

export interface Header {
  kind: SheetKind;
  /** Counted from 0. */
  row: number;
  fields: (string | undefined)[];
}

/** A title may stand above the header, and may itself say "Ринг" or "Дата". */
const MAX_TITLE_ROWS = 30;
const MIN_KNOWN_HEADINGS = 3;

/** The row near the top that has the most known headings. */
export function findHeader(rows: string[][]): Header | undefined {
  const known = ({ fields }: Header): number => new Set(fields.filter(Boolean)).size;
  return rows
    .slice(0, MAX_TITLE_ROWS)
    .flatMap((cells, row) => SHEET_KINDS.map((kind) => ({ kind, row, fields: fieldsOf(kind, cells) })))
    .filter((header) => known(header) >= MIN_KNOWN_HEADINGS)
    .sort((a, b) => known(b) - known(a))[0];
}
