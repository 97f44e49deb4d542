import { DEFAULT_SETTINGS, openLedger, record, STRUCTURE_PRESETS, summarise } from '@poker/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../../testing/render-app';
import { RunScreen } from './index';

const settings = {
  ...DEFAULT_SETTINGS,
  blindStructure: STRUCTURE_PRESETS[0].blindStructure,
  currency: 'EUR',
  buyIn: 1000,
  payoutPercents: [100],
};
const players = ['Ann', 'Bob', 'Cy'].map((name) => ({ id: name, name, role: 'player', isGuest: true }));
const { log, floor } = players.reduce(
  (ledger, { id }) =>
    record(ledger, { type: 'checkIn', playerId: id }, { id, atMs: 1, actorId: null }, Math.random).ledger,
  openLedger(settings, { id: 'opening', actorId: null }),
);
const me = { playerId: 'Ann', role: 'owner' };
const tournament = {
  ...settings,
  ...summarise(floor),
  id: 't',
  clubId: 'c',
  name: 'Friday',
  capacity: 9,
  entries: [],
  me,
};

test('a knockout takes two taps, and is stored on the phone while the server cannot take it', async () => {
  const replies = {
    'GET /tournaments/t': tournament,
    'GET /tournaments/t/actions': { items: log },
    'GET /clubs/c/players': { items: players },
    'POST /tournaments/t/sync': { status: 503, code: 'unavailable', message: 'Try later.' },
  };
  await renderApp({ 'tournaments/[tournamentId]/run': RunScreen }, { url: '/tournaments/t/run', replies });
  fireEvent.press(await screen.findByRole('button', { name: 'Out: Bob' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Out, without saying who' }));
  expect(await screen.findByText('Bob is out in 3rd')).toBeOnTheScreen();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox '))).toHaveLength(1);
});
