export { JoinScreen as default } from '../../features/clubs';
