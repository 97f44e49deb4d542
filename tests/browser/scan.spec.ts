import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import config from '../../playwright.config';
import { button, createClub, createTournament, expect, field, signUp, test, text } from './support';

/** What Chromium's fake camera shows. It opens the file when a page asks for the camera. */
const VIDEO = join(tmpdir(), `poker-camera-${process.pid}.y4m`);
const { launchOptions } = config.use;
const args = [
  ...launchOptions.args,
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO}`,
];
test.use({ launchOptions: { ...launchOptions, args } });
test.afterAll(() => rmSync(VIDEO, { force: true }));

function holdUpToCamera(screenshot) {
  const { width, height, data } = PNG.sync.read(screenshot);
  const [frameWidth, frameHeight] = [640, 480];
  const frame = Buffer.alloc(frameWidth * frameHeight * 1.5, 128);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) frame[(y + 40) * frameWidth + x + 140] = data[(y * width + x) * 4 + 1];
  }
  writeFileSync(
    VIDEO,
    Buffer.concat([Buffer.from(`YUV4MPEG2 W${frameWidth} H${frameHeight} F10:1 Ip C420jpeg\nFRAME\n`), frame]),
  );
}

test('staff scan a newcomer’s pass off their screen, add them, and carry on with typed codes', async ({
  phone,
  server,
}) => {
  const club = await createClub(server, ['Ana']);
  const night = await createTournament(club);
  const pass = await phone(await signUp(server, 'Newcomer'), '/pass');
  holdUpToCamera(await pass.getByRole('img', { name: /QR/ }).screenshot());

  const staff = await phone(club.host, `/clubs/${club.clubId}`, { permissions: ['camera'] });
  await button(staff, 'Scan passes').click();
  await expect(text(staff, 'Newcomer')).toBeVisible();
  await button(staff, 'Add to club').click();
  await expect(text(staff, 'Newcomer is now a member')).toBeVisible();

  const type = async (code) => {
    await field(staff, 'Or type the code').fill(code);
    await button(staff, 'Look up').click();
  };
  await type('AAAA BBBB CCCC DDDD');
  await expect(text(staff, 'Unknown pass')).toBeVisible();
  await type(club.members[0].passCode.toLowerCase());
  await expect(text(staff, 'Already a member')).toBeVisible();
  await button(staff, 'Check in to Friday Deepstack').click();
  await expect.poll(() => night.entryOf(club.members[0])).toMatchObject({ state: 'checkedIn' });
  await type((await signUp(server, 'Walk-in')).passCode);
  await button(staff, 'Check in to Friday Deepstack').click();
  await expect.poll(async () => (await night.view()).playersLeft).toBe(2);

  await button(staff, 'Back').click();
  await staff.getByRole('tab', { name: 'Members' }).click();
  await expect(button(staff, /Newcomer Player/)).toBeVisible();
});
