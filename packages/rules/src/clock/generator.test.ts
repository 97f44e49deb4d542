import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateStructure, likelyMinutes, structureProblem } from '../index';

const wishes = fc.record({
  players: fc.integer({ min: 2, max: 500 }),
  hours: fc.integer({ min: 1, max: 10 }),
  anteType: fc.constantFrom('none', 'bigBlind', 'everyone'),
  set: fc.constantFrom(
    [5000, [25, 100, 500, 1000]],
    [200, [1, 5, 25]],
    [30_000, [100, 500, 5000]],
    [2000, [20, 50, 100]],
    [900, [3, 7]],
  ),
});

test('generated blinds rise, can be paid with the chips, and end in about the time asked', () => {
  fc.assert(
    fc.property(wishes, ({ set: [startingChips, chipValues], ...rest }) => {
      const structure = generateStructure({ ...rest, startingChips, chipValues });
      const levels = structure.filter(({ isBreak }) => !isBreak);
      expect(structureProblem(structure)).toBeNull();
      for (const [index, { smallBlind, bigBlind, ante }] of levels.entries()) {
        expect([smallBlind, bigBlind, ante].every((amount) => chipValues.some((chip) => amount % chip === 0))).toBe(
          true,
        );
        expect(bigBlind).toBeGreaterThan(levels[index - 1]?.bigBlind ?? 0);
      }
      expect(Math.abs(likelyMinutes(structure, rest.players * startingChips) - rest.hours * 60)).toBeLessThanOrEqual(
        25,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
