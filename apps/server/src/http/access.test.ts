import { randomUUID } from 'node:crypto';
import { endpoints } from '@poker/contract';
import { expect, onTestFinished, test } from 'vitest';
import { apiFor, createClub, createTournament, signUp, startTestServer } from '../testing';

test('every route turns away each caller below its access level', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const club = await createClub(server, ['Member', 'Staff', 'Removed']);
  const {
    clubId,
    host,
    members: [member, staff, removed],
  } = club;
  await host.api('PUT /clubs/:clubId/players/:playerId/role', {
    clubId,
    playerId: staff.playerId,
    body: { role: 'staff' },
  });
  await host.api('DELETE /clubs/:clubId/players/:playerId', { clubId, playerId: removed.playerId });
  const invited = await signUp(server);
  await invited.api('POST /me/invitations', { body: await host.api('POST /clubs/:clubId/invite-link', { clubId }) });
  const league = { name: 'Winter', seasonStart: '2027-01-01', seasonEnd: '2027-06-01', pointsTable: [1] };
  const { id: leagueId } = await host.api('POST /clubs/:clubId/leagues', { clubId, body: league });
  const ids = {
    clubId,
    leagueId,
    tournamentId: (await createTournament(club)).tournamentId,
    playerId: member.playerId,
  };

  const anonymous = [[apiFor(server), 401]];
  const outsiders = [...anonymous, ...[(await createClub(server)).host, invited, removed].map(({ api }) => [api, 404])];
  const turnedAway = {
    public: [],
    signedIn: anonymous,
    member: outsiders,
    staff: [...outsiders, [member.api, 403]],
    owner: [...outsiders, [member.api, 403], [staff.api, 403]],
  };
  for (const [route, { access }] of Object.entries(endpoints)) {
    const params = Object.fromEntries(
      (route.match(/(?<=:)\w+/g) ?? []).map((name) => [name, ids[name] ?? randomUUID()]),
    );
    for (const [api, status] of turnedAway[access])
      await expect(api(route, params), route).rejects.toMatchObject({ status });
  }
});
