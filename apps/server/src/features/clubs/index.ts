export { addGuests } from './players';
export { clubsFeature } from './routes';
