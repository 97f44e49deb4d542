export { ClubsScreen as default } from '../../features/clubs';
