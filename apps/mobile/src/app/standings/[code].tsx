export { PublicTableScreen as default } from '../../features/leagues';
