export { newsFeature } from './routes';
