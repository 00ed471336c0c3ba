import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { markMatches } from '../search/marks';
import { SearchIndex } from '../search/searchIndex';

/** Each boxer is written "surname/name", which is also the id. */
const indexOf = (...boxers) =>
  new SearchIndex(boxers.map((id) => ({ id, surname: id.split('/')[0], name: id.split('/')[1] ?? '' })));

function allPages(index, query, options) {
  const rows = { matches: [], similar: [] };
  for (let offset = 0; offset !== null;) {
    const page = index.search(query, { ...options, offset });
    rows.matches.push(...page.matches);
    rows.similar.push(...page.similar);
    offset = page.nextOffset;
  }
  return rows;
}

describe('matches', () => {
  test.each([
    ['Қасымов/Әли', 'КАС'],
    ['Әғқңөұүһі', 'агкноуухи'],
    ['Киселёв', 'киселев'],
    ['Бойко', 'боико'],
    ['Бойко', 'Бойко'.normalize('NFD')],
    ['Ким-Сейтова/Дана', 'сейт'],
    ['Ким-Сейтова/Дана', 'ким – сейтова'],
    ['Қасымов/Әли', '  али   кас '],
    ['Қасымов/Әли', 'Касымов, А.'],
    ['Қасымов', '\u200eҚасы\u00adмов\u00a0'],
    ['ÇAĞLAYANCI/Öykü', 'caglayanci oyku'],
    ['İŁØVIĆ', 'ilovic'],
    ["O'DRISCANE", 'odriscane'],
    ["O'DRISCANE", 'o’dris'],
    ['da LUZ MONTE/Rita', 'monte'],
    ['da LUZ MONTE/Rita', 'da LUZ MONTE'],
  ])('%s is found by "%s"', (boxer, query) => {
    expect(indexOf(boxer, 'Иванов/Пётр').search(query).matches).toEqual([boxer]);
  });

  test.each(['али', 'сымов', 'кас бек', 'ка%', 'к_с', '.*', 'к', ' к - '])(
    '"%s" does not match Қасымов Әли',
    (query) => {
      expect(indexOf('Қасымов/Әли').search(query).matches).toEqual([]);
    },
  );

  test('a whole surname ranks first, then the exact spelling, then a running tournament', () => {
    const best = ['Ким/Ян', 'Ким/Али', 'Кім/Али', 'Кимов/Али', 'Ким-Ли/Али', 'Кімбаев/Али'];
    const running = new Set(['Ким/Ян', 'Кимов/Али']);
    const index = indexOf(...[...best].reverse());
    expect(index.search('ким', { running }).matches).toEqual(best);
    expect(index.search('али ким', { running }).matches).toEqual(best.slice(1));
  });

  test('pages and counts agree with reading every name, through additions and removals', () => {
    const word = fc.string({ unit: fc.constantFrom('к', 'қ', 'а'), minLength: 2, maxLength: 3 });
    const words = (maxLength) => fc.array(word, { minLength: 1, maxLength });
    const change = fc.record({
      id: fc.nat(25).map(String),
      surname: words(3),
      name: word,
      remove: fc.nat(5),
    });
    const plain = (text) => text.replaceAll('қ', 'к');
    const starts = (names, typed, form = plain) => names.some((name) => form(name).startsWith(form(typed)));

    fc.assert(
      fc.property(fc.array(change, { size: 'medium' }), words(2), (changes, typed) => {
        const index = new SearchIndex();
        const boxers = new Map();
        const running = new Set(['1', '2', '3', '4', '5', '6']);
        const query = typed.join(' ');
        for (const { id, surname, name, remove } of changes) {
          if (remove === 0) {
            index.remove(id);
            boxers.delete(id);
          } else {
            index.add({ id, surname: surname.join('-'), name });
            boxers.set(id, { surname: [...new Set(surname)], all: [...surname, name] });
          }
          if (remove === 1) index.search(query, { running });
        }
        const expected = [...boxers].filter(
          ([, { surname, all }]) =>
            typed.every((w) => starts(all, w)) && typed.some((w) => starts(surname, w)),
        );
        const { matches, similar } = allPages(index, query, { running, limit: 3 });
        expect([...matches].sort()).toEqual(expected.map(([id]) => id).sort());
        expect(index.search(query).total).toBe(expected.length);
        expect(similar.filter((id) => matches.includes(id) || !boxers.has(id))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});

describe('similar names', () => {
  const SURNAMES =
    'Өмірзақов Жұмабаев Қожахметов Шыңғысов Ерғалиев Цой Юсупов Алексеев Щербаков Әбділдин MARWICK Ким-Сейтова';
  const index = indexOf(...SURNAMES.split(' '));

  test.each([
    ['another spelling', 'Умирзаков', 'Өмірзақов'],
    ['another spelling', 'Джумабаев', 'Жұмабаев'],
    ['another spelling', 'Абдильдин', 'Әбділдин'],
    ['the feminine form', 'Жумабаева', 'Жұмабаев'],
    ['passport Latin', 'Khodzhakhmetov', 'Қожахметов'],
    ['passport Latin', 'Yergaliyev', 'Ерғалиев'],
    ['passport Latin', 'Tsoy', 'Цой'],
    ['passport Latin', 'Iusupov', 'Юсупов'],
    ['passport Latin', 'Alexeyev', 'Алексеев'],
    ['passport Latin', 'Shcherbakov', 'Щербаков'],
    ['Kazakh Latin', 'Şyñğysov', 'Шыңғысов'],
    ['Kazakh Latin', 'Ömırzaqov', 'Өмірзақов'],
    ['Latin that is still being typed', 'umirz', 'Өмірзақов'],
    ['Cyrillic for a Latin name', 'Марвик', 'MARWICK'],
    ['a wrong first letter', 'Бумабаев', 'Жұмабаев'],
    ['a missing letter', 'Щебаков', 'Щербаков'],
    ['swapped letters', 'Щребаков', 'Щербаков'],
    ['a typo in another spelling', 'Умирзатов', 'Өмірзақов'],
    ['a stray space', 'Жума баев', 'Жұмабаев'],
    ['a missing hyphen', 'Кимсейтова', 'Ким-Сейтова'],
    ['the Latin layout', ';evf,ftd', 'Жұмабаев'],
    ['the Latin layout over Kazakh keys', '-v3hpf0jd', 'Өмірзақов'],
    ['the Russian layout', 'ьфкцшсл', 'MARWICK'],
    ['look-alike letters', 'Юcyпов', 'Юсупов'],
    ['a change of alphabet halfway', 'Умирzakov', 'Өмірзақов'],
  ])('%s: "%s" suggests only %s', (_, query, surname) => {
    expect(index.search(query)).toMatchObject({ matches: [], similar: [surname] });
  });

  test('one wrong letter is forgiven wherever it is', () => {
    const typos = [...'Щербаков'].map((_, place, letters) => letters.with(place, 'л').join(''));
    expect(typos.map((typo) => index.search(typo).similar)).toEqual(typos.map(() => ['Щербаков']));
  });

  test.each([
    'qwerty',
    'фывапролд',
    'яяяя',
    'холодильник',
    '12345',
    '%%',
    '🥊🥊',
    '\0\0',
    'а'.repeat(10_000),
  ])('nonsense finds nothing (%#)', (query) =>
    expect(index.search(query)).toMatchObject({ matches: [], similar: [] }),
  );

  test('a first name picks among namesakes, and a patronymic does no harm', () => {
    const namesakes = indexOf('Қасымов/Бекзат', 'Қасымов/Әли', 'Қасымов/Арман');
    expect(namesakes.search('Ali Kasymov').similar[0]).toBe('Қасымов/Әли');
    expect(namesakes.search('Касымов Бекзат Серикович').similar).toEqual(['Қасымов/Бекзат']);
  });

  test('there are five surnames at most, but all of their boxers', () => {
    const surnames = [...'бвгдзлмн'].map((letter) => `Са${letter}танов`);
    const crowd = indexOf(
      ...surnames.flatMap((surname) => [...'абвгдежз'].map((name) => `${surname}/${name}`)),
    );
    const { similar } = allPages(crowd, 'Сартанов');
    expect(new Set(similar).size).toBe(5 * 8);
  });

  test('follow an addition, a renaming and a removal', () => {
    const changing = indexOf('Ким');
    expect(changing.search('Umirzakov').similar).toEqual([]);
    changing.add({ id: 'Ким', surname: 'Өмірзақов', name: '' });
    expect(changing.search('Umirzakov').similar).toEqual(['Ким']);
    expect(changing.search('Ким').matches).toEqual([]);
    changing.remove('Ким');
    expect(changing.search('Umirzakov').similar).toEqual([]);
  });

  test('any text is safe to search for', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary' }), (query) => index.search(query).total >= 0));
  });
});

describe('a filter', () => {
  const index = indexOf('Қасымов/Әли', 'Қасымов/Арман', 'Ким/Артём');

  test('keeps its own boxers and counts the matches that it hides', () => {
    const within = new Set(['Қасымов/Әли']);
    expect(index.search('кас', { within })).toMatchObject({ matches: ['Қасымов/Әли'], total: 1, hidden: 1 });
    expect(index.search('Kasymov', { within })).toMatchObject({ similar: ['Қасымов/Әли'], hidden: 0 });
  });

  test('counts hidden similar names when nothing else is left', () => {
    expect(index.search('Kasymov', { within: new Set(['Ким/Артём']) })).toMatchObject({
      similar: [],
      hidden: 2,
    });
  });
});

describe('marks', () => {
  const show = (name, query) =>
    markMatches(name, query)
      .map(({ text, marked }) => (marked ? `[${text}]` : text))
      .join('');

  test.each([
    ['Қасымов Әли', 'ал кас', '[Қас]ымов [Әл]и'],
    ['Ким-Сейтова Дана', 'сеит', 'Ким-[Сейт]ова Дана'],
    ["O'DRISCANE", 'odr', "[O'DR]ISCANE"],
    ['Бойко'.normalize('NFD'), 'бой', '[Бой]ко'.normalize('NFD')],
    ['Қасымов', 'Kasymov', 'Қасымов'],
  ])('%s searched by "%s" reads %s', (name, query, marked) => expect(show(name, query)).toBe(marked));

  test('never change the name', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(
        text,
        (name) =>
          markMatches(name, name)
            .map((part) => part.text)
            .join('') === name,
      ),
    );
  });
});
