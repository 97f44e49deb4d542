export * from './api';
export * from './api-error';
export * from './live';
export * from './outbox';
export * from './server-clock';
export * from './tournament-update';
