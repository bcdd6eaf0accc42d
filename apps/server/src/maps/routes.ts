import { ACKNOWLEDGED, ApiError, notFound, routes } from '@orienteering/core';
import { mount, type Area } from '../http/mount.ts';
import { requireMapAccess } from './access.ts';
import { toCourseMap } from './loadMap.ts';
import { serveTiles } from './tileRoutes.ts';
import { tileQueuedMaps } from './tiling/worker.ts';
import { serveMapUpload } from './uploadRoute.ts';

export const serveMaps: Area = async (app, context) => {
  const { db } = context;
  await serveMapUpload(app, context);
  await serveTiles(app, context);
  tileQueuedMaps(app, context);

  mount(app, routes.listMaps, async ({ caller }) => {
    const rows = await db
      .selectFrom('maps')
      .selectAll()
      .where('owner_id', '=', caller.id)
      .orderBy('created_at', 'desc')
      .execute();
    return { maps: rows.map(toCourseMap) };
  });

  mount(app, routes.getMap, ({ caller, params }) => requireMapAccess(db, caller.id, params.id));

  mount(app, routes.deleteMap, ({ caller, params }) =>
    db.transaction().execute(async (tx) => {
      // Saving a course holds this row too, so none can take up the map in between.
      await tx
        .updateTable('maps')
        .set({ owner_id: caller.id })
        .where((eb) => eb.and({ id: params.id, owner_id: caller.id }))
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('map'));
      const course = await tx
        .selectFrom('courses')
        .select('name')
        .where('map_id', '=', params.id)
        .executeTakeFirst();
      if (course) throw new ApiError('conflict', `The course “${course.name}” uses this map.`);
      await tx.deleteFrom('maps').where('id', '=', params.id).execute();
      return ACKNOWLEDGED;
    }),
  );
};
