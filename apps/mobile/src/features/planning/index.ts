export { HOURS } from './generator-sheet';
export { EditTournamentScreen, NewTournamentScreen } from './screens';
