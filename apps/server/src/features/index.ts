import type { Feature } from '../feature';
import { accountsFeature } from './accounts';
import { clubsFeature } from './clubs';
import { floorFeature } from './floor';
import { notificationsFeature } from './notifications';
import { resultsFeature } from './results';
import { systemFeature } from './system';
import { tournamentsFeature } from './tournaments';

export const FEATURES: Feature[] = [
  accountsFeature,
  clubsFeature,
  floorFeature,
  notificationsFeature,
  resultsFeature,
  systemFeature,
  tournamentsFeature,
];
