export { NewLeagueScreen as default } from '../../../features/leagues';
