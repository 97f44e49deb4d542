import { accountEndpoints } from './accounts';
import { clubEndpoints } from './clubs';
import { floorEndpoints } from './floor';
import { notificationEndpoints } from './notifications';
import { quickGameEndpoints } from './quick-game';
import { resultEndpoints } from './results';
import { systemEndpoints } from './system';
import { templateEndpoints } from './templates';
import { tournamentEndpoints } from './tournaments';

export const endpoints = {
  ...accountEndpoints,
  ...clubEndpoints,
  ...floorEndpoints,
  ...notificationEndpoints,
  ...quickGameEndpoints,
  ...resultEndpoints,
  ...systemEndpoints,
  ...templateEndpoints,
  ...tournamentEndpoints,
};
