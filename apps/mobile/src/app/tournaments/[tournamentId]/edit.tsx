export { EditTournamentScreen as default } from '../../../features/planning';
