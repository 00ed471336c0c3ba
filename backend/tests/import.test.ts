import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { expect } from 'vitest';
import { BOUTS, BOXERS, openDesk, run, test } from './support/operator';

const SHEETS = { boxers: BOXERS, bouts: BOUTS };
const withoutRow = (sheet: string, number: number) => sheet.replace(new RegExp(`^${number};.*\n`, 'm'), '');

test('the example sheets publish boxers, draws and a schedule that includes later rounds', async ({
  desk,
  site,
}) => {
  await desk.load(SHEETS);
  const { clubs, boxers, categories, entries, bouts, rings } = await desk.stored();
  expect([clubs, boxers, categories, entries, bouts].map((list) => list.length)).toEqual([3, 12, 3, 12, 9]);
  expect(rings).toBe(2);
  const id = await desk.idOf('Ким');
  expect(boxers).toContainEqual(
    expect.objectContaining({ id, name: 'Артём', birthDate: '2012-07-21', heightCm: 155 }),
  );
  expect(entries).toContainEqual(
    expect.objectContaining({ boxerId: id, declaredWeightKg: 44.8, status: 'accepted' }),
  );
  expect((await site.guest.ok.get(`/boxers/${id}`)).standing.nextBout).toMatchObject({
    ...{ number: 1, ring: 1, plannedAt: '2027-03-12T10:00:00+05:00', redBoxerId: id },
    opponent: { surname: 'Өмірзақов' },
  });
  expect(await desk.bout(7)).toMatchObject({ round: 3, position: 0, day: '2027-03-14', public: false });
});

test('a dry run shows what would change and stores nothing', async ({ desk, site }) => {
  expect(await desk.load(SHEETS, '--dry-run')).toContain('+ Қасымов Әли: birthDate 2012-03-05');
  expect((await site.organizer.ok.get('/organizer/clubs')).clubs).toEqual([]);

  await desk.load(SHEETS);
  const before = await desk.stored();
  const shown = await desk.load(
    { boxers: BOXERS.replace('Ким;', 'Кім;'), bouts: BOUTS.replace('11:30', '11:45') },
    '--dry-run',
  );
  expect(shown).toContain('~ Кім Артём: surname Ким → Кім');
  expect(shown).toContain('plannedTime 11:30 → 11:45');
  expect(await desk.stored()).toEqual(before);
});

test('a mended sheet updates the same boxers and bouts, and keeps results, moves, weigh-ins and follows', async ({
  desk,
  site,
}) => {
  await desk.load(SHEETS);
  const [kim, first, second] = [await desk.idOf('Ким'), await desk.bout(1), await desk.bout(2)];
  const parent = await site.signIn();
  await parent.ok.post('/follows', { boxerId: kim });
  await site.score(first.id, kim);
  await site.patchBout(second.id, { ring: 2 });
  await run('entries', 'weigh', 'cup', '2', '44,9');

  await desk.load({
    boxers: BOXERS.replace('Ким;', 'Цой;').replace('14.01.2013', '15.01.2013').replaceAll(';46;4', ';48;4'),
    bouts: BOUTS.replace('2;12.03.2027;10:10', '20;12.03.2027;10:20').replace(
      'победитель 2',
      'победитель 20',
    ),
  });
  const { boxers, categories, entries } = await desk.stored();
  expect([boxers.length, categories.length]).toEqual([12, 3]);
  expect(categories).toContainEqual(expect.objectContaining({ id: first.categoryId, weightClass: '-48' }));
  expect(await desk.bout(1)).toMatchObject({ id: first.id, status: 'finished', winnerId: kim });
  expect(await desk.bout(20)).toMatchObject({ id: second.id, plannedTime: '10:20', ring: 2 });
  expect(entries).toContainEqual(
    expect.objectContaining({ boxerId: kim, status: 'weighed', weighedKg: 44.9 }),
  );
  expect((await parent.ok.get('/follows')).follows).toMatchObject([{ id: kim, surname: 'Цой' }]);
});

test('a known boxer is reused, and stays the same boxer when the row is mended', async ({ desk, site }) => {
  await site.publish(tournamentOf('earlier', [lines('b', 2)]));
  await desk.load({ boxers: BOXERS.replace('Қасымов', 'Касымов').replace('Барыс', '«барыс»') });
  expect(await desk.idOf('Касымов')).toBe('b1');
  // The earlier Ким Артём of Алау has another birth date.
  expect(await desk.idOf('Ким')).not.toBe('b2');
  expect((await site.organizer.ok.get('/organizer/clubs')).clubs).toHaveLength(3);

  await desk.load({ boxers: BOXERS.replace('Әли', 'Әлихан') });
  expect(await site.guest.ok.get('/boxers/b1')).toMatchObject({ surname: 'Қасымов', name: 'Әлихан' });
});

test('two known boxers with the same details are told apart by the ID column', async ({ desk, site }) => {
  const earlier = tournamentOf('earlier', [lines('b', 2)]);
  earlier.boxers[1] = { ...earlier.boxers[0]!, id: 'b2' };
  await site.publish(earlier);
  await expect(desk.load({ boxers: BOXERS })).rejects.toThrow(/row 4, column B .* "ID" and put b1 or b2/);
  await desk.load({ boxers: BOXERS.replace('Жребий', 'Жребий;ID').replace('45,5;1', '45,5;1;b2') });
  expect(await desk.idOf('Қасымов')).toBe('b2');
});

test('no id follows from a boxer’s details: the same sheet gives other ids on another server', async ({
  desk,
  site,
}) => {
  await desk.load({ boxers: BOXERS });
  const other = await openDesk();
  await other.load({ boxers: BOXERS });
  const id = await other.idOf('Ким');
  await other.close();
  expect((await site.guest.get(`/boxers/${id}`)).status).toBe(404);
});

test('renumbering the sheet swaps nobody, and a number is never passed on to another child', async ({
  desk,
}) => {
  await desk.load({ boxers: BOXERS });
  const before = await desk.stored();
  await desk.load({ boxers: BOXERS.replace(/^\d+/gm, (number) => String(Number(number) + 1)) });
  expect(await desk.stored()).toEqual(before);
  expect(await run('entries', 'list', 'cup')).toMatch(/^3 .*Ким Артём/m);

  await desk.load({ boxers: BOXERS });
  await expect(desk.load({ boxers: BOXERS.replace('Ким;Артём', 'Пак;Денис') })).rejects.toThrow(
    /row 5, column A .*2 is the number of "Ким Артём"/,
  );
});

test('each day’s bout list can come by itself, with numbers that start again', async ({ desk, site }) => {
  await desk.load({ boxers: BOXERS, bouts: BOUTS.replace(/^[5-9];.*\n/gm, '') });
  await site.score((await desk.bout(1)).id, await desk.idOf('Ким'));
  await desk.load({ bouts: '№;Дата;Ринг;Красный;Синий\n1;13.03.2027;1;1;2\n5;13.03.2027;1;победитель 2;6' });
  const secondDay = (await desk.stored()).bouts.filter(({ day }: { day: string }) => day === '2027-03-13');
  expect(secondDay).toMatchObject([
    { number: 1, round: 2, position: 0, plannedTime: null },
    { number: 5, round: 2, position: 1 },
  ]);
});

test('a boxer left out of a mended sheet leaves the draw, and the secretary is told', async ({ desk }) => {
  await desk.load({ boxers: BOXERS });
  const id = await desk.idOf('Ким');
  expect(await desk.load({ boxers: withoutRow(BOXERS, 2) })).toContain('"Ким Артём": leaves the draw');
  expect((await desk.stored()).categories.flatMap(({ draw }: { draw: string[] }) => draw)).not.toContain(id);
});

test('merging two categories takes the emptied one and its bouts off the schedule', async ({ desk }) => {
  await desk.load(SHEETS);
  const { id, categoryId } = await desk.bout(9);
  const merged = BOXERS.replace('2010–2011;опытные;80+;86,3;1', '2012–2013;новички;46;46;2').replace(
    '2010–2011;опытные;80+;91;2',
    '2012–2013;новички;46;46;8',
  );
  await desk.load({ boxers: merged });
  const { categories, bouts } = await desk.stored();
  expect(categories).toContainEqual(expect.objectContaining({ id: categoryId, draw: [], published: false }));
  expect(bouts).toContainEqual(expect.objectContaining({ id, day: null }));
});

test('a redraw that would change a boxed pair is refused whole', async ({ desk, site }) => {
  await desk.load(SHEETS);
  await site.score((await desk.bout(1)).id, await desk.idOf('Ким'));
  const before = await desk.stored();
  const redrawn = BOXERS.replace('44,8;3', '44,8;2').replace('Шмидт', 'Шмит');
  await expect(desk.load({ boxers: redrawn })).rejects.toThrow(
    /Nothing was stored.\n.*\(number 1\) is finished/,
  );
  expect(await desk.stored()).toEqual(before);
});

test('a sheet with no lines enters the boxers and makes no draw, and --unpublished hides one', async ({
  desk,
  site,
}) => {
  await desk.load({ boxers: BOXERS.replace(/;\d$/gm, ';') });
  const { categories } = await desk.stored();
  expect(categories).toMatchObject(Array(3).fill({ draw: [], published: false }));

  const scheduled = async () => (await site.guest.ok.get('/tournaments/cup/schedule')).bouts.length;
  await desk.load(SHEETS, '--unpublished');
  expect(await scheduled()).toBe(0);
  await desk.load(SHEETS);
  expect(await scheduled()).toBe(5);
});

test('a JSON document takes its id from the file’s name, and its errors name the place', async ({ desk }) => {
  const document = { ...tournamentOf('t', [lines('b', 4)]), id: undefined };
  expect(await run('import', await desk.save('spring.json', JSON.stringify(document)))).toContain(
    'Boxers: 4 added',
  );
  expect((await desk.stored('spring')).bouts).toHaveLength(3);

  document.entries[2]!.declaredWeightKg = 300;
  await expect(run('import', await desk.save('spring.json', JSON.stringify(document)))).rejects.toThrow(
    'spring.json, entries.2.declaredWeightKg: is not a weight from 20 to 150 kg.',
  );
  await expect(run('import', await desk.save('cut.json', '{"name":'))).rejects.toThrow('this is not JSON');
});
