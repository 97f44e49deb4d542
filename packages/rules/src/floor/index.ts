export * from './actions';
export * from './describe';
export {
  areEntriesOpen,
  type Floor,
  type FloorPlayer,
  playersStillIn,
  TOURNAMENT_STATUSES,
  type TournamentStatus,
} from './floor';
export { foldLog, type Ledger, standingActions, undoneActions } from './fold';
export { purchaseRefusal } from './purchases';
export * from './record';
export type { Refusal } from './refusal';
export * from './settings';
export * from './summary';
