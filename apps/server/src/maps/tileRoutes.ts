import { ApiError, BASE_TILE_PATH, idSchema, MAP_TILE_PATH } from '@orienteering/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { callerOf } from '../http/authenticate.ts';
import type { Area } from '../http/mount.ts';
import { requireMapAccess } from './access.ts';
import { openBaseLayer, readBaseTile } from './base/baseLayer.ts';
import { imageTypeOf } from './imageType.ts';

const index = z.coerce.number().int().min(0);
const tileParams = z
  .object({ z: index.max(24), x: index, y: index })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile at this zoom.');
const mapTileParams = tileParams.safeExtend({ id: idSchema });

function sendTile(reply: FastifyReply, image: Buffer | undefined): FastifyReply {
  reply.headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' });
  return image ? reply.type(imageTypeOf(image)!).send(image) : reply.status(204).send();
}

export const serveTiles: Area = async (app, { db, settings }) => {
  app.get<{ Params: z.output<typeof mapTileParams> }>(
    MAP_TILE_PATH,
    {
      schema: { summary: 'A WebP tile of a map, or 204 where it is blank', params: mapTileParams },
    },
    async (request, reply) => {
      const { id, ...tile } = request.params;
      const map = await requireMapAccess(db, callerOf(request).id, id);
      // A 204 would be cached, and leave a hole in the finished map.
      if (map.status !== 'ready') throw new ApiError('not_found', 'This map is not ready.');
      const found = await db
        .selectFrom('map_tiles')
        .select('image')
        .where((eb) => eb.and({ map_id: id, ...tile }))
        .executeTakeFirst();
      return sendTile(reply, found?.image);
    },
  );

  const baseLayer = await openBaseLayer(settings);
  app.get<{ Params: z.output<typeof tileParams> }>(
    BASE_TILE_PATH,
    {
      schema: { summary: 'A tile of the base layer, or 204 where it is blank', params: tileParams },
    },
    async ({ params, log }, reply) => {
      if (!baseLayer) throw new ApiError('not_configured', 'This server has no base layer.');
      return sendTile(reply, await readBaseTile(baseLayer, params, log));
    },
  );
};
