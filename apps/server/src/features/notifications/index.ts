export { notificationsFeature } from './routes';
export { notifyPlayers } from './store';
