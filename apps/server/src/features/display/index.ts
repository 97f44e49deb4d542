export { displayFeature } from './routes';
