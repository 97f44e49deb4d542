export { mailFeature } from './routes';
