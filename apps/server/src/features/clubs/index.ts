export { createClub } from './clubs';
export { addGuests } from './players';
export { clubsFeature } from './routes';
