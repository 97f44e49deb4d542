import type { FastifyInstance } from 'fastify';
import type { Handlers } from './http/handlers';
import type { GroupGuards } from './live/access';
import type { Services } from './services';

export interface FeatureParts {
  handlers: Handlers;
  /** Who may join the hub groups that this feature publishes to. */
  groupGuards?: GroupGuards;
  /** Adds what is not a JSON endpoint: a redirect, a feed, a body parser. */
  extend?: (app: FastifyInstance) => void;
  /** Ends timers and background work, before the database closes. */
  stop?: () => void | Promise<void>;
}

export type Feature = (services: Services) => FeatureParts | Promise<FeatureParts>;
