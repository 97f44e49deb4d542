export { createTournament } from './editing';
export { tournamentsFeature } from './routes';
