export { resultsFeature } from './routes';
export { replaceResults } from './store';
