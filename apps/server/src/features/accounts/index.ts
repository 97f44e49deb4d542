export { accountsFeature } from './routes';
