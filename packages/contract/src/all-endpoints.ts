import { accountEndpoints } from './accounts';
import { clubEndpoints } from './clubs';
import { floorEndpoints } from './floor';
import { notificationEndpoints } from './notifications';
import { resultEndpoints } from './results';
import { systemEndpoints } from './system';
import { tournamentEndpoints } from './tournaments';

export const endpoints = {
  ...accountEndpoints,
  ...clubEndpoints,
  ...floorEndpoints,
  ...notificationEndpoints,
  ...resultEndpoints,
  ...systemEndpoints,
  ...tournamentEndpoints,
};
