import { button, createClub, createTournament, expect, field, test, text } from './support';

test('a finished tournament orders the podium by the league’s points, and a new rule is previewed', async ({
  phone,
  server,
}) => {
  const club = await createClub(server, ['Ana', 'Ben', 'Cat']);
  const [ana, ben, cat] = club.members;
  const staff = await phone(club.host, `/clubs/${club.clubId}`);
  await staff.getByRole('tab', { name: 'Leagues' }).click();
  await button(staff, 'New league').click();
  await field(staff, 'League name').fill('Winter League');
  await field(staff, 'Points, from first place down').fill('10, 6, 3');
  await button(staff, 'Create league').click();
  await expect(text(staff, 'No points yet')).toBeVisible();
  const leagueId = staff.url().split('/').at(-1);

  const player = await phone(ben, `/leagues/${leagueId}`);
  await button(player, 'Join').click();
  await expect(button(player, 'Leave')).toBeVisible();
  await (await createTournament(club, { leagueId })).finishInOrder([cat, ben, ana].map(({ playerId }) => playerId));
  for (const name of ['1st: Cat, 10 pts', '2nd: Ben, 6 pts', '3rd: Ana, 3 pts']) {
    await expect(player.getByRole('group', { name: 'Podium' }).getByRole('img', { name })).toBeVisible();
  }
  await expect(player.getByRole('group', { name: 'My season' })).toContainText('6 pts · 4 behind 1st');

  await button(staff, 'Edit league').click();
  await button(staff, 'Score by a formula').click();
  await field(staff, 'Formula').fill('place / 0');
  await button(staff, 'Save changes').click();
  await expect(text(staff, 'Division by zero at character 7.')).toBeVisible();
  await field(staff, 'Formula').fill('place');
  await button(staff, 'Save changes').click();
  await expect(text(staff, '▲ 2')).toBeVisible();
  await button(staff, 'Use these rules').click();
  await expect(player.getByRole('img', { name: '1st: Ana, 3 pts' })).toBeVisible();
});
