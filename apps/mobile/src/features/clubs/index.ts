export { ClubScreen } from './club-screen';
export { ClubsScreen } from './clubs-screen';
export { JoinScreen } from './join-screen';
