export { changeFloor, openFloor } from './change-floor';
export { loadLog } from './log';
export { refusedByRules } from './refusals';
export { floorFeature } from './routes';
