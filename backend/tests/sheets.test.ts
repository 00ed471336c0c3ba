import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { BOUTS, BOXERS, example, HEADER, openDesk, run, type Desk } from './support/operator';

let desk: Desk;
beforeAll(async () => {
  desk = await openDesk();
  await desk.load({ boxers: BOXERS, bouts: BOUTS });
});
afterAll(() => desk.close());

const eachRow = (sheet: string, change: (cells: string[]) => string) =>
  sheet
    .trim()
    .split('\n')
    .map((row) => change(row.split(';')))
    .join('\n');
const eachHeader = (sheet: string, change: (row: string) => string) => sheet.replace(/^№.*$/m, change);

describe('the same tournament, as Excel saves it and people type it', () => {
  const NO_CHANGE = /unchanged(\n\w+: 0 added, 0 changed){5}/;

  test.each<[string, (sheet: string) => string]>([
    ['Windows line ends', (sheet) => sheet.replaceAll('\n', '\r\n')],
    ['no title', (sheet) => sheet.slice(sheet.indexOf('№'))],
    ['a title that itself says "Ринг"', (sheet) => `sep=;\nДата;12.03.2027;Ринг;1\n${sheet}`],
    ['empty rows', (sheet) => sheet.replaceAll('\n', '\n\n;;;\n')],
    ['upper-case headings', (sheet) => eachHeader(sheet, (row) => row.toUpperCase())],
    ['columns in another order', (sheet) => eachRow(sheet, (cells) => cells.reverse().join(';'))],
    ['commas, with quotes', (sheet) => eachRow(sheet, (cells) => cells.map((cell) => `"${cell}"`).join(','))],
    ['tabs', (sheet) => sheet.replaceAll(';', '\t')],
    ['stray spaces', (sheet) => sheet.replaceAll(';', '\u00a0 ; ')],
    ['decimal points', (sheet) => sheet.replace(/(\d),(\d)/g, '$1.$2')],
    ['ISO dates', (sheet) => sheet.replace(/(\d\d)\.(\d\d)\.(\d{4})/g, '$3-$2-$1')],
    ['dates with "г." and no zeros', (sheet) => sheet.replace(/0?(\d+)\.0?(\d+)\.(\d{4})/g, '$1.$2.$3 г.')],
    [
      'times with seconds or a dot',
      (sheet) => sheet.replaceAll('10:00', '10:00:00').replace('11:15', '11.15'),
    ],
    ['classes in words', (sheet) => sheet.replaceAll(';52;5', ';до 52 кг;5').replaceAll('80+', 'свыше 80')],
    [
      'classes in Kazakh',
      (sheet) => sheet.replaceAll(';52;5', ';52 келіге дейін;5').replaceAll('80+', '80 келіден жоғары'),
    ],
    ['a dash for no height', (sheet) => sheet.replace(';М;;', ';М;—;')],
    ['letters in decomposed form', (sheet) => sheet.normalize('NFD')],
    [
      'one column for the name',
      (sheet) => sheet.replace(/^(№|\d+);([^\d;]+);/gm, '$1;$2 ').replace('Фамилия Имя', 'ФИО'),
    ],
    [
      'a row counter beside the number',
      (sheet) =>
        eachRow(
          sheet.replace('№;', '№ участника;'),
          (cells) => `${cells[0]!.startsWith('№') ? '№' : ''};${cells.join(';')}`,
        ),
    ],
    [
      'a repeated header and a signature',
      (sheet) => `${sheet}${/^№.*$/m.exec(sheet)}\nГлавный секретарь;Ахметова`,
    ],
  ])('%s', async (_, retype) => {
    const [boxers, bouts] = [BOXERS, BOUTS].map((sheet) => retype(sheet.slice(1)));
    expect(boxers! + bouts!).not.toBe(BOXERS.slice(1) + BOUTS.slice(1));
    expect(await desk.load({ boxers: boxers!, bouts: bouts! }, '--dry-run')).toMatch(NO_CHANGE);
  });

  test('a workbook in Kazakh, with real dates, times and numbers', async () => {
    expect(await run('import', example('tournament.xlsx'), '-t', 'cup', ...HEADER, '--dry-run')).toMatch(
      NO_CHANGE,
    );
  });
});

describe('what cannot be read is refused with its place, cause and cure, and nothing is stored', () => {
  test.each<[string, string, RegExp]>([
    ['45,5', '300', /boxers.csv, row 4, column L \("Вес, кг"\): "300" is not a weight from 20 to 150/],
    ['05.03.2012', '05/03/2012', /row 4, column D .* day or the month first. Write it with dots/],
    ['05.03.2012', '05.03.12', /row 4, column D .* short year/],
    ['05.03.2012', '31.02.2012', /row 4, column D .* is not a date/],
    ['05.03.2012', '05.03.2112', /row 4, column D .* in the future/],
    [';Ж;163', ';д;163', /row 10, column E .* Write М or Ж/],
    ['2;Ким', '1;Ким', /row 5, column A .* 1 is also the number in .*row 4/],
    [
      'Ким;Артём;21.07.2012;М;155;Алау;Тараз',
      'Қасымов;Әли;05.03.2012;М;155;Барыс;Шымкент',
      /row 5, column B .* also in .*row 4/,
    ],
    ['44,8;3', '44,8;1', /row 5, column M .* line 1 of this category is also in .*row 4/],
    ['44,8;3', '44,8;', /row 5, column M .* others of this category have a line/],
    [';Алау;Тараз', ';;Тараз', /row 5, column G .* is empty/],
    ['Дата рождения', 'Год', /row 3: the header lacks the column "Дата рождения" or "Туған күні"/],
    ['Рост, см', 'Вес', /row 3, column L .* means the same as column F/],
    ['45,5;1', '45;5;1', /row 4: has more cells than the header/],
    ['2;Ким', '2;"Ким', /row 5: a quotation mark is opened and never closed/],
    ['10:10;1;4;5', '10:10;1;5;4', /bouts.csv, row 5, column F .* wrong way round/],
    ['10:10;1;4;5', '10:10;1;4;7', /row 5, column F .* different categories/],
    ['10:10;1;4;5', '10:10;1;4;55', /row 5, column F .* participant 55 is not among the boxers/],
    ['1;11;12', '1;2;3', /row 12, column E .* same bout of the bracket as in .*row 4/],
    ['победитель 1', 'победитель 11', /row 8, column F .* no bout 11/],
    ['победитель 1', 'победитель 5', /row 8, column E .* waits for its own winner/],
    ['11:30', '25:30', /row 12, column C .* is not a time/],
    ['9;14.03', '9;15.03', /row 12, column B \("Дата"\): 2027-03-15 is outside the tournament's dates/],
  ])('%s typed as %s', async (right, wrong, message) => {
    const before = await desk.stored();
    const sheets = {
      boxers: BOXERS.replace(right, wrong).replace('Шмидт', 'Шмит'),
      bouts: BOUTS.replace(right, wrong),
    };
    await expect(desk.load(sheets)).rejects.toThrow(message);
    expect(await desk.stored()).toEqual(before);
  });

  test('a mistyped participant, who would make a pair of a later round', async () => {
    const bouts = '№;Дата;Ринг;Красный;Синий\n1;12.03.2027;1;7;9';
    await expect(desk.load({ boxers: BOXERS, bouts }, '-t', 'other')).rejects.toThrow(
      /row 2, .* only in round 2/,
    );
  });

  test('a winner of a bout whose number several bouts share', async () => {
    const bouts = BOUTS.replace(/^3;/m, '1;')
      .replace(/^4;/m, '2;')
      .replace(/^[5-7];.*\n/gm, '');
    const ambiguous = bouts.replace('победитель 3;победитель 4', 'победитель 1;победитель 2');
    await expect(desk.load({ bouts: ambiguous })).rejects.toThrow(
      /row 8, .* more than one bout has that number/,
    );
  });

  test('a club’s name that two cities share', async () => {
    await run('clubs', 'add', 'Алау', '--city', 'Семей');
    await expect(desk.load({ boxers: BOXERS.replace('Алау;Тараз', 'Алау;') })).rejects.toThrow(
      /row 5, column G .* Give its city/,
    );
  });

  test.each([
    ['Windows-1251', Buffer.from('b93bd4e0ece8ebe8ff3bc8ecff', 'hex')],
    ['UTF-16', Buffer.from(BOXERS, 'utf16le')],
  ])('text in %s', async (_, boxers) => {
    await expect(desk.load({ boxers })).rejects.toThrow(/not UTF-8.*Save As.*"CSV UTF-8"/);
  });

  test.each([
    ['old.xls', /only .xlsx and .csv/],
    ['renamed.xlsx', /not an .xlsx workbook/],
    ['notes.csv', /no header was found/],
  ])('the file %s', async (name, message) => {
    await expect(run('import', await desk.save(name, 'текст'), '-t', 'cup')).rejects.toThrow(message);
  });

  test('all of a sheet’s faults come together', async () => {
    await expect(desk.load({ boxers: BOXERS.replace('45,5', 'x').replace(';91;', ';y;') })).rejects.toThrow(
      /row 4.*\n.*row 15/,
    );
  });
});

test('an unknown column, a half-filled row and lots typed as lines each get a note', async () => {
  const boxers = `${BOXERS.replace('Рост, см', 'Тренер').replace('45;7', '45;2')};Пак`;
  const shown = await desk.load({ boxers }, '--dry-run');
  expect(shown).toContain('column F ("Тренер") is not known');
  expect(shown).toContain('row 16: "Пак" is not a full row');
  expect(shown).toContain('lines 7 and 8 are both empty');
});
