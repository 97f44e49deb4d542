import { describeRefusal, floorEntries, openLedger, record, summarise } from '../index';

export const MINUTE = 60_000;

export const level = (bigBlind, minutes = 20) => ({
  smallBlind: bigBlind / 2,
  bigBlind,
  ante: 0,
  minutes,
  isBreak: false,
});

export const settingsWith = (overrides = {}) => ({
  currency: 'EUR',
  blindStructure: [level(100), level(200), level(400), level(800)],
  anteType: 'bigBlind',
  startingChips: 10_000,
  buyIn: 1000,
  fee: 0,
  bounty: 0,
  guarantee: 0,
  payoutPercents: [70, 30],
  payoutUnit: 1,
  rebuy: null,
  addOn: null,
  closingLevel: null,
  seatsPerTable: 9,
  ...overrides,
});

/** A tournament driven by hand, whose players' ids are their names. Each action takes a millisecond. */
export class Night {
  nowMs = Date.parse('2027-01-08T19:00:00Z');

  constructor(settings = {}, players = []) {
    this.ledger = openLedger(settingsWith(settings), { id: 'opening', actorId: null });
    for (const playerId of players) this.do({ type: 'checkIn', playerId });
  }

  attempt(request, atMs = ++this.nowMs) {
    const id = `action-${this.ledger.log.length + 1}`;
    const outcome = record(this.ledger, request, { id, atMs, actorId: null }, () => 0.5);
    if (outcome.ok) this.ledger = outcome.ledger;
    return outcome;
  }

  /** Returns the action's id, and throws if it is refused. */
  do(request, atMs) {
    const outcome = this.attempt(request, atMs);
    if (!outcome.ok) throw new Error(`Refused: ${outcome.refusal.code}`);
    return outcome.logged.id;
  }

  /** The message that staff would see, or null if the action was accepted. */
  refusalOf(request, atMs) {
    const outcome = this.attempt(request, atMs);
    return outcome.ok
      ? null
      : describeRefusal(outcome.refusal, { nameOf: (id) => id, settings: this.ledger.floor.settings });
  }

  out(...playerIds) {
    return this.do({ type: 'eliminate', playerIds });
  }

  entry(playerId) {
    return floorEntries(this.ledger.floor).find((entry) => entry.playerId === playerId);
  }

  get summary() {
    return summarise(this.ledger.floor);
  }
}

export const field = (size) => Array.from({ length: size }, (_, index) => `P${index + 1}`);
