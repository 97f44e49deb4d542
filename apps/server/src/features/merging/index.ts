export { mergingFeature } from './routes';
