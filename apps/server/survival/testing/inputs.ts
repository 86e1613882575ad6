// Generates input from a route's JSON Schema. Most of each value is plausible, so that it passes
// validation and reaches the rules and the database; now and then a part of it is not.
import fc from 'fast-check';
import { nextWeek } from './building';

export const trickyTexts = [
  `<img src=x onerror="alert(1)"><script>alert(1)</script>`,
  `Robert'); drop table requests; --`,
  '100% _wild_ \\ ? $1 ${name} {{name}}',
  'ẞ İ \u202eright to left 👩‍👩‍👧',
];

const awkwardValue = fc.constantFrom(
  ...[null, true, [], {}, [[]], [null], { length: 1e9 }, { toString: null }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u0301',
    '__proto__',
    'constructor',
    'x'.repeat(5000),
    ...trickyTexts,
  ],
  ...['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '24:00', '25:61'],
  ...['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999-23:59', '+275760-09-13T00:00:00Z'],
  ...['[1e30,1e30,1e30]', '[0,"\\u0000"]', '[9007199254740991,"x"]', '["x","x"]', '{}'].map(
    (cursor) => Buffer.from(cursor).toString('base64url'),
  ),
  '00000000-0000-0000-0000-000000000000',
);

const clockTime = fc.constantFrom('00:00', '09:00', '09:30', '18:30', '23:59');
const instant = clockTime.map((time) => `${nextWeek}T${time}:00Z`);

function plausibleText({ format, pattern, maxLength = 80 }, name, idsFor) {
  if (format === 'uuid') return fc.constantFrom(...idsFor(name));
  if (format === 'date') return fc.constantFrom(nextWeek, nextWeek, '2199-12-31', '1900-01-01');
  if (format === 'date-time' || name === 'start') return instant;
  if (name === 'email') return fc.nat(20).map((number) => `guest${number}@example.com`);
  if (pattern && new RegExp(pattern).test('09:30')) return clockTime;
  const anyText = fc.oneof(
    fc.constantFrom(...trickyTexts),
    fc.string({ unit: 'binary', minLength: 1 }),
  );
  return anyText.map((text) => text.slice(0, maxLength));
}

function plausible(schema, name, idsFor) {
  const part = (inner, innerName = name) => inputFor(inner, innerName, idsFor);
  const { type, properties, minimum = 0, maximum = 100 } = schema;
  const choices = schema.anyOf ?? schema.oneOf;

  if (choices) return fc.oneof(...choices.map((choice) => part(choice)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map((item) => part(item)));
  if (type === 'array') return fc.array(part(schema.items), { maxLength: 2 });
  if (type === 'string') return plausibleText(schema, name, idsFor);
  if (type === 'integer' || type === 'number') return fc.integer({ min: minimum, max: maximum });
  if (type === 'boolean') return fc.boolean();
  if (properties) {
    const fields = Object.entries(properties).map(([key, field]) => [key, part(field, key)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (schema.propertyNames) {
    const keys = plausible(schema.propertyNames, name, idsFor);
    return fc.dictionary(keys, part(schema.additionalProperties), { maxKeys: 2 });
  }
  return fc.constant(null);
}

/** `idsFor` gives the ids of real records that suit a field of this name. */
export const inputFor = (schema, name, idsFor) =>
  fc.oneof(
    { weight: 9, arbitrary: plausible(schema, name, idsFor) },
    { weight: 1, arbitrary: awkwardValue },
  );
