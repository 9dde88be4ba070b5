import { normalizeTodos } from './normalize-todos';

it('collapses whitespace to single spaces', () => {
  expect(normalizeTodos([' call\n the\tplumber '])).toEqual(['call the plumber']);
});

it('keeps the first 50 items that are not blank', () => {
  const todos = Array.from({ length: 51 }, (_, index) => `task ${index}`);
  expect(normalizeTodos(['', ' ', ...todos])).toEqual(todos.slice(0, 50));
});

it('keeps an item of exactly 200 characters', () => {
  expect(normalizeTodos(['a'.repeat(200)])).toEqual(['a'.repeat(200)]);
});

it('truncates an item of 201 characters to 200, ending in an ellipsis', () => {
  expect(normalizeTodos(['a'.repeat(201)])).toEqual([`${'a'.repeat(199)}…`]);
});

it('does not split an emoji sequence', () => {
  expect(normalizeTodos([`${'a'.repeat(195)}👨‍👩‍👧`])).toEqual([`${'a'.repeat(195)}…`]);
});
