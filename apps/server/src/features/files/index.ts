export { filesFeature } from './routes';
