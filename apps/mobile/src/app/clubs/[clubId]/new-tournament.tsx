export { NewTournamentScreen as default } from '../../../features/planning';
