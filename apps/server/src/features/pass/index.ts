export { passFeature } from './routes';
