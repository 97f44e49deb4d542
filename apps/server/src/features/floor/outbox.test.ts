import { randomUUID } from 'node:crypto';
import { createApi, Outbox } from '@poker/client';
import { floorEntries, foldLog } from '@poker/rules';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createClub, createTournament, startTestServer } from '../../testing';

let server;
let club;
let [ann, bob, cy] = [];
const opened = [];

beforeAll(async () => {
  server = await startTestServer();
  club = await createClub(server);
  [ann, bob, cy] = await Promise.all(['Ann', 'Bob', 'Cy'].map(club.addGuest));
});
afterEach(() => Promise.all(opened.splice(0).map((outbox) => outbox.close())));
afterAll(() => server.stop());

/** A phone, whose storage outlives each `open`, as it outlives the app. */
function createPhone() {
  const disk = new Map();
  const phone = {
    disk,
    isOnline: true,
    losesReplies: false,
    isFull: false,
    token: club.host.token,
    skewMs: 0,
    sent: [],
  };
  const online = createApi({ serverUrl: () => server.url, token: () => phone.token });
  const api = async (route, input) => {
    if (!phone.isOnline) throw new Error('offline');
    if (input.body) phone.sent.push(input.body.actions.length);
    const reply = await online(route, input);
    if (phone.losesReplies) throw new Error('offline');
    return reply;
  };
  const storage = {
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key)]),
    multiRemove: async (keys) => keys.map((key) => disk.delete(key)),
    multiSet: async (pairs) => {
      if (phone.isFull) throw new Error('QuotaExceededError');
      for (const [key, value] of pairs) disk.set(key, value);
    },
  };
  phone.open = async (userId = club.host.id) => {
    const now = () => Date.now() + phone.skewMs;
    const outbox = new Outbox({ api, storage, serverUrl: server.url, userId, now, newId: randomUUID });
    opened.push(outbox);
    await outbox.load();
    return outbox;
  };
  return phone;
}

/** Three players are checked in, and a phone that has seen that has just lost its connection. */
async function offlineNight(fields) {
  const night = await createTournament(club, fields);
  const { tournamentId } = night;
  await night.sync([ann, bob, cy].map((playerId) => ({ type: 'checkIn', playerId })));
  const phone = createPhone();
  const outbox = await phone.open();
  await outbox.refresh(tournamentId);
  phone.isOnline = false;
  return {
    ...night,
    phone,
    outbox,
    tap: (request, on = outbox, guest = undefined) => on.record(tournamentId, club.host.playerId, [request], guest),
    log: async () => (await club.host.api('GET /tournaments/:tournamentId/actions', { tournamentId })).items,
    async reconnect(on = outbox) {
      await on.send();
      phone.isOnline = true;
      await on.send();
    },
  };
}

const out = (playerId) => ({ type: 'eliminate', playerIds: [playerId] });
const typesAfterCheckIn = (log) => log.slice(4).map(({ action }) => action.type);

test('actions and a new guest survive closing the app, and are sent without being asked', async () => {
  const { tournamentId, phone, outbox, tap, log, entryOf } = await offlineNight();
  const guest = { id: randomUUID(), name: 'Walk-in' };
  await tap({ type: 'checkIn', playerId: guest.id }, outbox, guest);
  await tap(out(ann));
  await outbox.close();

  const reopened = await phone.open();
  const shown = floorEntries(reopened.ledgerOf(tournamentId).floor);
  expect(shown.find(({ playerId }) => playerId === ann).place).toBe(4);
  expect(reopened.guestsOf(tournamentId)).toEqual([guest]);

  phone.isOnline = true;
  await vi.waitFor(() => expect(reopened.queue).toEqual([]), 20_000);
  expect(floorEntries(foldLog(await log()).floor)).toEqual(shown);
  expect(await entryOf({ playerId: guest.id })).toMatchObject({ name: 'Walk-in', state: 'checkedIn' });
});

test('a lost reply, and two tabs sending one queue, double nothing', async () => {
  const { tournamentId, phone, outbox, tap, log, reconnect } = await offlineNight({ rebuy: { price: 500, chips: 1 } });
  const otherTab = await phone.open();
  await tap({ type: 'rebuy', playerId: ann });
  await tap({ type: 'rebuy', playerId: bob }, otherTab);
  phone.losesReplies = true;
  await reconnect();
  phone.losesReplies = false;
  await Promise.all([outbox.load(), otherTab.load()]);
  await vi.waitFor(() => expect([...outbox.queue, ...otherTab.queue]).toEqual([]), 20_000);
  expect(typesAfterCheckIn(await log())).toEqual(['rebuy', 'rebuy']);
  expect(otherTab.ledgerOf(tournamentId).floor.taken.amount).toBe(4000);
});

test('a queue waits out an expired session, and another user never sees it', async () => {
  const { phone, outbox, tap, log, reconnect } = await offlineNight();
  await tap(out(ann));
  phone.token = 'expired';
  await reconnect();
  expect(outbox.queue).toEqual([expect.not.objectContaining({ refusal: expect.anything() })]);
  await outbox.close();
  expect((await phone.open(randomUUID())).queue).toEqual([]);

  phone.token = club.host.token;
  await (await phone.open()).send();
  expect(typesAfterCheckIn(await log())).toEqual(['eliminate']);
});

test('an action that no longer applies stays, with the reason, until it is dismissed', async () => {
  const { phone, outbox, tap, act, log, reconnect } = await offlineNight();
  await act(out(ann));
  phone.skewMs = 5;
  await tap(out(ann));
  await tap({ type: 'start' });
  await reconnect();
  expect(typesAfterCheckIn(await log())).toEqual(['eliminate', 'start']);
  expect((await phone.open()).queue).toMatchObject([{ request: out(ann), refusal: 'Ann is already out.' }]);
  await outbox.dismiss(outbox.queue[0].id);
  expect((await phone.open()).queue).toEqual([]);
});

test('one malformed action does not hold up the rest', async () => {
  const { outbox, tap, log, reconnect } = await offlineNight();
  await tap({ type: 'start' });
  await tap({ type: 'seat', playerId: ann, tableNo: 9999, seatNo: 1 });
  await tap(out(bob));
  await reconnect();
  expect(typesAfterCheckIn(await log())).toEqual(['start', 'eliminate']);
  expect(outbox.queue).toMatchObject([{ request: { type: 'seat' }, refusal: expect.stringContaining('250') }]);
});

test('a draw that gives one seat to two players is refused', async () => {
  const { act } = await offlineNight();
  const seats = [ann, bob].map((playerId) => ({ playerId, tableNo: 1, seatNo: 1 }));
  await expect(act({ type: 'drawSeats', seats })).rejects.toThrow('one seat twice');
});

test('the price is the one shown, though it has been edited since', async () => {
  const { tap, edit, view, reconnect } = await offlineNight({ addOn: { price: 500, chips: 1 } });
  await edit({ addOn: { price: 900, chips: 1 } });
  await tap({ type: 'addOn', playerId: ann });
  await reconnect();
  expect((await view()).prizePool).toBe(3500);
});

test('a slow device clock still stamps after all that it has seen', async () => {
  const { phone, tap, entryOf, reconnect } = await offlineNight();
  phone.skewMs = -3_600_000;
  await Promise.all([tap(out(ann)), tap(out(bob))]);
  await reconnect();
  expect([await entryOf({ playerId: ann }), await entryOf({ playerId: bob })]).toMatchObject([
    { place: 3 },
    { place: 2 },
  ]);
});

test('a double tap is refused on the spot, and what cannot be stored is not shown', async () => {
  const { tournamentId, phone, outbox, tap } = await offlineNight();
  const [, second] = await Promise.all([tap(out(ann)), tap(out(ann))]);
  expect(second).toMatchObject({ ok: false, refusal: { code: 'already-out' } });
  phone.isFull = true;
  await expect(tap(out(bob))).rejects.toThrow('could not store');
  expect(outbox.ledgerOf(tournamentId).floor.playersLeft).toBe(2);
});

test('a long queue goes in batches, and what a newer app stored is left alone', async () => {
  const { tournamentId, phone, outbox, log, reconnect } = await offlineNight({ rebuy: { price: 1, chips: 1 } });
  const newer = [`outbox ${server.url} ${club.host.id} x`, '{"format":2,"value":{"id":"x"}}'];
  phone.disk.set(...newer);
  await outbox.record(tournamentId, club.host.playerId, Array(250).fill({ type: 'rebuy', playerId: ann }));
  await outbox.load();
  await reconnect();
  await outbox.close();
  expect(phone.sent).toEqual([100, 100, 50]);
  expect(await log()).toHaveLength(254);
  expect([...phone.disk]).toEqual([newer]);
});

test('a gap in what the hub delivered is filled from the server', async () => {
  const { tournamentId, phone, outbox, sync, log } = await offlineNight();
  await sync([{ type: 'start' }, out(ann)]);
  phone.isOnline = true;
  await outbox.receive(tournamentId, (await log()).slice(-1));
  expect(outbox.ledgerOf(tournamentId).log).toEqual(await log());
});
