import { readChips, readMoney } from './typed-numbers';

test.each([
  ['12.5', 'EUR', 1250],
  [' 12,50 ', 'EUR', 1250],
  ['1,000', 'EUR', 100_000],
  ['1.250,75', 'EUR', 125_075],
  ['0', 'EUR', 0],
  ['1,000', 'JPY', 1000],
  ['1.250', 'KWD', 1250],
  ['1.5', 'JPY', null],
  ['0.125', 'EUR', null],
  ['-5', 'EUR', null],
  ['', 'EUR', null],
])('%j in %s is %j', (text, currency, amount) => {
  expect(readMoney(text, currency)).toBe(amount);
});

test('chips may be grouped, but are whole and more than none', () => {
  expect(['745000', '745,000', '745 000', '74.5', '0'].map(readChips)).toEqual([745_000, 745_000, 745_000, null, null]);
});
