import { ACKNOWLEDGED, routes } from '@orienteering/core';
import { sql } from 'kysely';
import { mount, type Area } from './mount.ts';

export const serveMeta: Area = (app, { db }) => {
  mount(app, routes.getHealth, async () => {
    await sql`select 1`.execute(db);
    return ACKNOWLEDGED;
  });

  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () =>
    app.swagger(),
  );
};
