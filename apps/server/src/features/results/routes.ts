import { playerStats } from '@poker/rules';
import type { Feature } from '../../feature';
import { listResults } from './my-results';

export const resultsFeature: Feature = ({ db }) => ({
  handlers: {
    async 'GET /me/results'({ session }) {
      const items = await listResults(db, session.userId);
      return { items, stats: playerStats(items) };
    },
  },
});
