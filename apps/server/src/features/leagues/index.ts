export { leaguesFeature } from './routes';
