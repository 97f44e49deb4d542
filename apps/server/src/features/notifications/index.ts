export { markLobbyRead } from './inbox';
export { notificationsFeature } from './routes';
export { notifyClub, notifyEntrants, notifyLobby, notifyPlayers } from './store';
