import { FILE_LIMITS } from '@poker/rules';
import type { Feature } from '../../feature';
import { readHistoryFile, readStructureFile } from './read';

export const filesFeature: Feature = () => ({
  extend(app) {
    const options = { parseAs: 'buffer', bodyLimit: FILE_LIMITS.bytes } as const;
    app.addContentTypeParser('application/octet-stream', options, (_, body, done) => done(null, body));
  },
  handlers: {
    'POST /files/structure': ({ body, query }) => readStructureFile(body, query),
    'POST /files/results': ({ body, query }) => readHistoryFile(body, query),
  },
});
