export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

export function pickOne<T>(items: readonly T[], random: Random): T | undefined {
  return items[Math.floor(random() * items.length)];
}

export const countFromOne = (length: number): number[] => Array.from({ length }, (_, index) => index + 1);

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  const rest = [...items];
  return items.flatMap(() => rest.splice(Math.floor(random() * rest.length), 1));
}
