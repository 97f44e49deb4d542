export { StructureScreen } from './structure-screen';
export { TournamentRow } from './tournament-row';
export { TournamentScreen } from './tournament-screen';
