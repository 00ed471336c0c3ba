/** Values that no field of the API takes, though some are of the right type. */
export const NEVER_VALID = [
  'x'.repeat(20_000),
  { nested: [{}] },
  [[[]]],
  1e308,
  -1e308,
  'nul\u0000',
  '\ud800',
];
/** Values that some field may take, but that none may fail on. */
export const AWKWARD = [
  null,
  '',
  ' ',
  0,
  -1,
  2 ** 31,
  0.5,
  true,
  [],
  '0000-00-00',
  '2027-02-30',
  '__proto__',
  'constructor',
  `'"\\%_$&{{x}}`,
];

export const BAD_IDS = [
  'x'.repeat(65),
  'x'.repeat(5000),
  '%00',
  '%ff',
  '%',
  '..%2f..%2fpackage.json',
  '%F0%9F%A5%8A',
  "'",
];
export const BAD_QUERIES = [
  '%00%00',
  '%ff%fe',
  '%ED%A0%80x',
  'x'.repeat(5000),
  '1e999',
  '-1',
  '99999999999',
  '__proto__',
];

export const BAD_BODIES = [
  ['application/json', '{"cut": '],
  ['application/json', '[]'],
  ['application/json', '"text"'],
  ['application/json', '{"__proto__": {"role": "coach"}}'],
  ['application/json', '['.repeat(30_000) + ']'.repeat(30_000)],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00, 0x7b])],
  ['text/plain', 'text'],
  ['application/x-www-form-urlencoded', 'a=1'],
  ['multipart/form-data', '--'],
  [';;', '{}'],
] as const;

/** Copies of `sound` that each have `value` in one place, at any depth, with the place's name. */
export function* spoilt(sound, value, path = ''): Generator<[string, unknown]> {
  if (typeof sound !== 'object' || sound === null) return;
  for (const key of Array.isArray(sound) ? Object.keys(sound).slice(0, 1) : Object.keys(sound)) {
    const put = (part) => Object.assign(structuredClone(sound), { [key]: part });
    yield [path + key, put(value)];
    for (const [place, part] of spoilt(sound[key], value, `${path}${key}.`)) yield [place, put(part)];
  }
}

/** A body that an OpenAPI schema describes, with the known value for each field that has one. */
export function exampleOf(schema, known: Record<string, unknown>, name = '') {
  if (name in known) return known[name];
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices)
    return exampleOf(
      choices.findLast(({ type, enum: values }) => type !== 'null' && values?.[0] !== null),
      known,
      name,
    );
  if (schema.enum) return schema.enum[0];
  if (schema.properties)
    return Object.fromEntries(
      Object.entries(schema.properties).map(([key, part]) => [key, exampleOf(part, known, key)]),
    );
  if (schema.type === 'array') return [exampleOf(schema.items, known)];
  if (schema.format === 'date') return '2012-03-05';
  return { boolean: true, string: 'text' }[schema.type] ?? schema.minimum ?? 1;
}
