export { templatesFeature } from './routes';
