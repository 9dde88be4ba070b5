import { StandInProvider } from './stand-in.provider';

const provider = new StandInProvider();

it.each([
  'call plumber / pay rent',
  'call plumber\npay rent',
  '- call plumber\r\n\r\n2. pay rent\n---',
  'To do:\ncall plumber\npay rent',
  'Saturday\n- call plumber\n- pay rent',
])('extracts two to-dos from %j', async (ocrText) => {
  expect(await provider.extractTodos({ ocrText, image: '' })).toEqual(['call plumber', 'pay rent']);
});

it('keeps a date or a fraction in one to-do', async () => {
  const ocrText = '1.5 l milk by 12/03';
  expect(await provider.extractTodos({ ocrText, image: '' })).toEqual([ocrText]);
});

it.each([
  ['', 'There is no legible writing on this board.'],
  ['buy milk', 'This board holds a single note: buy milk.'],
  ['Errands:\nmilk\neggs', '“Errands” lists 2 points: milk and eggs.'],
  ['a\nb\nc\nd\ne', 'This board lists 5 points, starting with a, b, c and d.'],
])('summarises %j', async (ocrText, expectedSummary) => {
  expect(await provider.createSummary({ ocrText, image: '' })).toBe(expectedSummary);
});
