export { createTournament, requireOwnLeague } from './editing';
export { tournamentsFeature } from './routes';
