export { EditLeagueScreen as default } from '../../../features/leagues';
