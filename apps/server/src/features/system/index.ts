import { sql } from 'drizzle-orm';
import type { Feature } from '../../feature';

export const systemFeature: Feature = ({ db }) => ({
  handlers: {
    async 'GET /health'() {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  },
});
