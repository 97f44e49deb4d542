export * from './player-stats';
