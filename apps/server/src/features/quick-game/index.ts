export { quickGameFeature } from './routes';
