export { ClubScreen as default } from '../../../features/clubs';
