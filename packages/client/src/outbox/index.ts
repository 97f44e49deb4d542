export { withFloor } from './local-view';
export { Outbox, type OutboxOptions, type Recording } from './outbox';
export type { Guest, QueuedAction } from './queue';
export type { DeviceStorage } from './storage';
