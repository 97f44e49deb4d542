export { calendarFeature } from './routes';
