import { expect, test } from 'vitest';
import { extendLedger, foldLog } from '../index';
import { field, Night } from '../testing/night';

test('the wrong player, noticed one knockout later, is put right in place', () => {
  const night = new Night({}, ['Dan', 'Dana', 'Eve', ...field(20)]);
  night.do({ type: 'seat', playerId: 'Dan', tableNo: 2, seatNo: 5 });
  const actionId = night.out('Dan');
  night.out('Eve');
  night.do({ type: 'amend', actionId, action: { type: 'eliminate', playerIds: ['Dana'] } });
  expect([night.entry('Dana').place, night.entry('Eve').place, night.summary.playersLeft]).toEqual([23, 22, 21]);
  expect(night.entry('Dan')).toMatchObject({ floorState: 'checkedIn', tableNo: 2, seatNo: 5 });
});

test('an undo reopens a finished tournament, and undoing the undo finishes it again', () => {
  const night = new Night({}, ['A', 'B']);
  night.do({ type: 'start' });
  const undo = night.do({ type: 'undo', actionId: night.out('B') });
  expect(night.summary.status).toBe('running');
  night.do({ type: 'undo', actionId: undo });
  expect(night.summary.status).toBe('finished');
});

test('an undo that a later knockout depends on is refused, naming it', () => {
  const night = new Night({}, ['A', 'B']);
  const actionId = night.do({ type: 'checkIn', playerId: 'C' });
  night.out('C');
  expect(night.refusalOf({ type: 'undo', actionId })).toBe(
    'That would make “C knocked out” impossible. Undo or correct that line first.',
  );
});

test('a restored player whose seat was taken returns unseated', () => {
  const night = new Night({}, ['A', 'B', 'C']);
  const seat = { type: 'seat', tableNo: 1, seatNo: 1 };
  night.do({ ...seat, playerId: 'A' });
  expect(night.refusalOf({ ...seat, playerId: 'B' })).toBe('A is at Table 1 · Seat 1.');
  const actionId = night.out('A');
  night.do({ ...seat, playerId: 'B' });
  night.do({ type: 'undo', actionId });
  expect([night.entry('A').seatNo, night.entry('B').seatNo]).toEqual([null, 1]);
});

test('knockouts rank by when they were recorded, and seats that they make pointless lapse', () => {
  const night = new Night({}, field(4));
  const recordedOfflineAt = ++night.nowMs;
  night.out('P2');
  const seating = night.do({ type: 'seat', playerId: 'P1', tableNo: 1, seatNo: 1 });
  night.do({ type: 'eliminate', playerIds: ['P1'] }, recordedOfflineAt);
  expect([night.entry('P1').place, night.entry('P2').place]).toEqual([4, 3]);
  expect([...night.ledger.lapsed]).toEqual([seating]);
});

test('a late action that would make an accepted payment impossible is refused', () => {
  const night = new Night({}, ['A', 'B']);
  const recordedOfflineAt = ++night.nowMs;
  night.do({ type: 'checkIn', playerId: 'C' });
  expect(night.refusalOf({ type: 'closeEntries' }, recordedOfflineAt)).toMatch(/“C checked in for €10” impossible/);
});

test('catching up one action at a time gives the same floor as folding the whole log', () => {
  const night = new Night({}, field(5));
  const lateAt = ++night.nowMs;
  night.do({ type: 'undo', actionId: night.out('P1') });
  night.out('P2');
  night.do({ type: 'eliminate', playerIds: ['P3'] }, lateAt);
  const [opening, ...rest] = night.ledger.log;
  const caughtUp = rest.reduce((ledger, logged) => extendLedger(ledger, [logged]), foldLog([opening]));
  expect(caughtUp).toEqual(foldLog(night.ledger.log));
  expect(caughtUp).toEqual(night.ledger);
});
