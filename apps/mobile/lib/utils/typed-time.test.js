import { readTypedTime } from './typed-time';

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  ['9.30', '09:30'],
  [' 5 PM ', '17:00'],
  ['12am', '00:00'],
  ['12:15 p.m.', '12:15'],
  ['24', '24:00'],
])('"%s" is read as %s', (typed, time) => expect(readTypedTime(typed)).toBe(time));

test.each(['25', '13pm', '9:75', 'noon', ''])('"%s" is left for the form to explain', (typed) =>
  expect(readTypedTime(typed)).toBe(typed),
);
