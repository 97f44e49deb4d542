export { identitiesFeature } from './routes';
