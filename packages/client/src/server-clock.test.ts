import { expect, test } from 'vitest';
import { ServerClock } from './server-clock';

test('a device that is 90 s fast reads server time', () => {
  const clock = new ServerClock(0, () => 1_095_000);
  clock.observe(1_000_050, 1_090_000, 1_090_100);
  expect(clock.now()).toBe(1_005_000);
});

test('a slow reply does not spoil what a quick one showed', () => {
  const clock = new ServerClock();
  clock.observe(1_010, 1_000, 1_020);
  clock.observe(2_010, 2_000, 9_000);
  expect(clock.offsetMs).toBe(0);
});

test('setting the device clock is noticed at the next reply', () => {
  const clock = new ServerClock();
  clock.observe(1_010, 1_000, 1_020);
  clock.observe(2_010, 62_000, 62_020);
  expect(clock.offsetMs).toBe(-60_000);
});
