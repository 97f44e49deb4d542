import { expect, test } from 'vitest';
import { field, MINUTE, Night, settingsWith } from '../testing/night';

const rebuy = { price: 1000, chips: 10_000, limit: null, isReEntry: false };

test('three players at 10.00 and 70/30 pay 21.00 and 9.00', () => {
  const night = new Night({}, ['A', 'B', 'C']);
  night.out('C');
  night.out('B');
  expect(night.summary.status).toBe('finished');
  expect(['A', 'B', 'C'].map((id) => night.entry(id))).toMatchObject([
    { place: 1, winnings: 2100, floorState: 'finished' },
    { place: 2, winnings: 900, floorState: 'finished' },
    { place: 3, winnings: 0, floorState: 'finished' },
  ]);
});

test('with 40 starters, two out and seven late entries, those two are 47th and 46th', () => {
  const night = new Night({}, field(40));
  night.out('P1');
  night.out('P2');
  for (const playerId of field(47).slice(40)) night.do({ type: 'checkIn', playerId });
  expect([night.entry('P1').place, night.entry('P2').place]).toEqual([47, 46]);
});

test.each([
  ['the larger stack finishes higher', { stacks: [31, 42] }, [3, 0], [2, 900]],
  ['equal stacks tie', { stacks: [42, 42] }, [2, 450], [2, 450]],
  ['different tables tie', { stacks: [31, 42], tableNos: [1, 2] }, [2, 450], [2, 450]],
  ['names alone tie', {}, [2, 450], [2, 450]],
])('two out on one hand: %s', (_, details, b, c) => {
  const night = new Night({}, ['A', 'B', 'C']);
  night.do({ type: 'eliminate', playerIds: ['B', 'C'], ...details });
  expect(['B', 'C'].map((id) => [night.entry(id).place, night.entry(id).winnings])).toEqual([b, c]);
});

test('only a checked-in player can be knocked out, once, and someone must remain', () => {
  const night = new Night({}, ['A', 'B', 'C']);
  night.out('C');
  expect(night.refusalOf({ type: 'eliminate', playerIds: ['Z'] })).toBe('Z is not checked in.');
  expect(night.refusalOf({ type: 'eliminate', playerIds: ['C'] })).toBe('C is already out.');
  expect(night.refusalOf({ type: 'eliminate', playerIds: ['A', 'A'] })).toBe('A is named twice.');
  expect(night.refusalOf({ type: 'eliminate', playerIds: ['A', 'B'] })).toMatch(/must remain/);
});

test('a result comes from the last exit, and open rebuys hold off the finish', () => {
  const night = new Night({ rebuy }, ['A', 'B', 'C']);
  night.out('A');
  night.do({ type: 'rebuy', playerId: 'A' });
  night.out('C');
  night.out('A');
  expect(night.summary).toMatchObject({ isAwaitingFinish: true, prizePool: 4000 });
  night.do({ type: 'closeEntries' });
  expect(night.summary.status).toBe('finished');
  expect(night.entry('A')).toMatchObject({ place: 2, spent: 2000, winnings: 1200 });
});

test('a re-entry is for a knocked-out player, counts as an entry and has its limit', () => {
  const night = new Night({ rebuy: { ...rebuy, isReEntry: true, limit: 1 } }, ['A', 'B', 'C']);
  expect(night.refusalOf({ type: 'rebuy', playerId: 'A' })).toBe('A is still in.');
  night.out('A');
  expect(night.entry('A').holdsSlot).toBe(true);
  night.do({ type: 'rebuy', playerId: 'A' });
  night.out('A');
  expect(night.refusalOf({ type: 'rebuy', playerId: 'A' })).toMatch(/no rebuys or re-entries left/);
  expect([night.summary.entryCount, night.entry('A').holdsSlot]).toEqual([4, false]);
});

test('entries close by themselves after the closing level', () => {
  const night = new Night({ closingLevel: 2 }, ['A', 'B']);
  night.do({ type: 'start' });
  expect(night.summary.entriesCloseAtMs).toBe(night.nowMs + 40 * MINUTE);
  night.nowMs += 39 * MINUTE;
  night.do({ type: 'checkIn', playerId: 'C' });
  night.nowMs += MINUTE;
  expect(night.refusalOf({ type: 'checkIn', playerId: 'D' })).toBe('Entries are closed.');
});

test('the pool is what was taken, less fees and bounties, and an edit reprices nothing', () => {
  const night = new Night({ buyIn: 3000, fee: 200, bounty: 500 }, ['A']);
  night.do({ type: 'checkIn', playerId: 'B', amount: 0 });
  night.do({ type: 'configure', settings: settingsWith({ buyIn: 5000 }) });
  night.do({ type: 'checkIn', playerId: 'C' });
  expect(night.summary.prizePool).toBe(2300 + 0 + 5000);
});

test('a guarantee raises the pool', () => {
  expect(new Night({ guarantee: 5000 }, ['A', 'B']).summary.payouts).toEqual([3500, 1500]);
});

test('a split pot splits the bounty, and the winner keeps their own', () => {
  const night = new Night({ bounty: 525 }, ['A', 'B', 'C']);
  night.do({ type: 'eliminate', playerIds: ['C'], by: ['A', 'B'] });
  night.do({ type: 'eliminate', playerIds: ['B'], by: ['A'] });
  expect(['A', 'B', 'C'].map((id) => night.entry(id).bounties)).toEqual([263 + 525 + 525, 262, 0]);
});

test('a cancelled tournament gives no places', () => {
  const night = new Night({}, ['A', 'B', 'C']);
  night.out('C');
  night.do({ type: 'cancel' });
  expect(night.entry('C').place).toBeNull();
  expect(night.refusalOf({ type: 'start' })).toBe('The tournament is cancelled.');
});
