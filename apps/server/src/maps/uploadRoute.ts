import { ApiError, errorReplySchema, LIMITS, MAP_UPLOAD_PATH } from '@orienteering/core';
import { MAP_UPLOAD_TYPE, mapSchema, mapUploadQuerySchema } from '@orienteering/core';
import type { z } from 'zod';
import { countAttempt } from '../auth/attempts.ts';
import { callerOf } from '../http/authenticate.ts';
import type { Area } from '../http/mount.ts';
import { addMap } from './addMap.ts';

const UPLOAD_LIMIT = { name: 'map upload', most: 60, periodMs: 3_600_000 };

export const serveMapUpload: Area = (app, context) => {
  app.addContentTypeParser(MAP_UPLOAD_TYPE, { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );
  app.post<{ Querystring: z.output<typeof mapUploadQuerySchema> }>(
    MAP_UPLOAD_PATH,
    {
      bodyLimit: LIMITS.mapFileBytes,
      schema: {
        summary: `Upload a map for tiling. The body is a KMZ, sent as ${MAP_UPLOAD_TYPE}`,
        querystring: mapUploadQuerySchema,
        response: { 200: mapSchema, default: errorReplySchema },
      },
      preParsing: async (request) => countAttempt(context, UPLOAD_LIMIT, callerOf(request).id),
    },
    async (request) => {
      const { body: kmz, query } = request;
      if (!Buffer.isBuffer(kmz)) {
        throw new ApiError('unsupported_type', `Send the KMZ itself, as ${MAP_UPLOAD_TYPE}.`);
      }
      return addMap(context, { ownerId: callerOf(request).id, name: query.name, kmz });
    },
  );
};
