import { expect, test } from 'vitest';
import { liftGrid, liftSelectionProblem } from './lift';

const rules = { liftOpen: '07:00', liftClose: '19:00', liftSlotMinutes: 30, maxLiftSlots: 4 };

test('the grid holds every slot that ends by closing', () => {
  expect(liftGrid(rules)).toHaveLength(24);
  expect(liftGrid({ ...rules, liftClose: '09:00', liftSlotMinutes: 45 })).toEqual([
    '07:00',
    '07:45',
  ]);
  expect(liftGrid({ ...rules, liftOpen: '23:00', liftClose: '24:00' })).toEqual(['23:00', '23:30']);
});

test('consecutive slots up to the limit can be reserved, in any order', () => {
  expect(liftSelectionProblem(['18:30', '17:00', '18:00', '17:30'], rules)).toBeNull();
});

test.each([
  ['one slot too many', ['07:00', '07:30', '08:00', '08:30', '09:00'], /limit is 4 slots/],
  ['a gap', ['07:00', '08:00'], /consecutive/],
  ['one slot twice', ['07:00', '07:00'], /consecutive/],
  ['a time off the grid', ['07:15'], /every 30 minutes from 07:00/],
  ['a start at closing', ['18:30', '19:00'], /end by 19:00/],
])('%s is refused', (_, slots, message) => {
  expect(liftSelectionProblem(slots, rules)).toMatch(message);
});
