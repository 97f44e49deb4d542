import AxeBuilder from '@axe-core/playwright';
import { createClub, createTournament, expect, test } from './support';

test('axe finds nothing serious on the main screens', async ({ phone, server }) => {
  const club = await createClub(server, ['Ana']);
  await (await createTournament(club)).finishInOrder([club.host.playerId, club.members[0].playerId]);
  const night = await createTournament(club);
  await night.sync([{ type: 'checkIn', playerId: club.host.playerId }, { type: 'start' }]);
  const page = await phone(club.host, '/', { colorScheme: 'light' });
  const ofTournament = ['', '/clock', '/run', '/chat', '/edit'].map(
    (suffix) => `/tournaments/${night.tournamentId}${suffix}`,
  );

  for (const address of ['/', '/results', '/settings', `/clubs/${club.clubId}`, ...ofTournament]) {
    await page.goto(address);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)).map(({ id }) => id),
      address,
    ).toEqual([]);
  }
});
