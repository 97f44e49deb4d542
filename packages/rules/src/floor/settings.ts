import { type AnteType, type BlindLevel, indexOfLevel, structureProblem } from '../clock/structure';
import type { Money } from '../money/currency';
import { payoutPercentsProblem } from '../money/payouts';

export interface Offer {
  price: Money;
  chips: number;
  /** Per player. Null is no limit. */
  limit: number | null;
}

/** Everything about a tournament that the floor's rules depend on. */
export interface FloorSettings {
  currency: string;
  blindStructure: BlindLevel[];
  anteType: AnteType;
  startingChips: number;
  /** All that a player pays to enter, fee and bounty included. */
  buyIn: Money;
  fee: Money;
  bounty: Money;
  guarantee: Money;
  /** Null chooses them by the number of entries. */
  payoutPercents: number[] | null;
  payoutUnit: Money;
  rebuy: (Offer & { isReEntry: boolean }) | null;
  addOn: Offer | null;
  /** Entries, rebuys and add-ons stay open through this level number and any break after it. */
  closingLevel: number | null;
  seatsPerTable: number;
}

export interface SettingsProblem {
  field: keyof FloorSettings;
  message: string;
}

/** The rules that span several values, for the server's schemas and the app's forms alike. */
export function settingsProblems(settings: FloorSettings): SettingsProblem[] {
  const { blindStructure, buyIn, fee, bounty, rebuy, closingLevel } = settings;
  const rebuyCosts = bounty + (rebuy?.isReEntry ? fee : 0);
  const lacksClosingLevel = closingLevel !== null && indexOfLevel(blindStructure, closingLevel) === null;
  const checks: [keyof FloorSettings, string | null | false][] = [
    ['blindStructure', structureProblem(blindStructure)],
    ['payoutPercents', settings.payoutPercents && payoutPercentsProblem(settings.payoutPercents)],
    ['buyIn', fee + bounty > buyIn && 'The buy-in must cover the fee and the bounty.'],
    ['rebuy', rebuy !== null && rebuyCosts > rebuy.price && 'The price of coming back must cover its fee and bounty.'],
    ['closingLevel', lacksClosingLevel && `The structure has no level ${closingLevel} to close entries after.`],
  ];
  return checks.flatMap(([field, message]) => (message ? [{ field, message }] : []));
}

/** A plain freezeout: what a tournament gets for whatever its host does not set. */
export const DEFAULT_SETTINGS = {
  anteType: 'everyone',
  startingChips: 0,
  fee: 0,
  bounty: 0,
  guarantee: 0,
  payoutUnit: 1,
  rebuy: null,
  addOn: null,
  closingLevel: null,
  seatsPerTable: 9,
} as const satisfies Partial<FloorSettings>;
