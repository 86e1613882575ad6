import { expect, test } from 'vitest';
import { ServiceInput, ServicePatch } from './catalogue';

const clean = {
  categoryId: '7b0c1f0e-5a55-4d0b-9d55-0c3b1f6c2a10',
  name: ' Standard clean ',
  description: '',
  priceNote: '$90',
  durationMin: 120,
  schedule: { weeklyHours: { mon: [['09:00', '11:00']] } },
};

const refusedFields = (changes) =>
  ServiceInput.safeParse({ ...clean, ...changes }).error?.issues.map(({ path }) => path[0]) ?? [];

test('a new service is active and asks about access', () => {
  expect(ServiceInput.parse(clean)).toMatchObject({
    name: 'Standard clean',
    active: true,
    asksAccess: true,
    noteRequired: false,
    teamId: null,
  });
});

test('a patch adds no defaults, which would undo earlier edits', () => {
  expect(ServicePatch.parse({ name: 'Deep clean' })).toEqual({ name: 'Deep clean' });
});

test('a visit longer than every shift is refused, along with other mistakes', () => {
  expect(refusedFields({ durationMin: 125, name: ' ' })).toEqual(['name', 'durationMin']);
});

test('a service may have no hours yet', () => {
  expect(refusedFields({ schedule: { weeklyHours: {} } })).toEqual([]);
});

test.each([null, 'weekdays', { weeklyHours: { mon: [[9, 17]] } }])(
  'the schedule %j is refused, not measured',
  (schedule) => {
    expect(new Set(refusedFields({ schedule }))).toEqual(new Set(['schedule']));
  },
);

test("text that PostgreSQL can't store is refused", () => {
  expect(refusedFields({ description: 'a\0b' })).toEqual(['description']);
});
