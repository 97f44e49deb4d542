export { chatFeature } from './routes';
