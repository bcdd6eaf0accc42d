import { CompiledQuery, type Compilable, type DialectAdapter } from 'kysely';
import type { Db } from './tables.ts';

/**
 * For the queries of every upload, which cost more to build than to run. Each argument must
 * appear in the query once, in order, with no other values.
 */
export function precompile<Values extends unknown[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
): (db: Db, ...values: Values) => Promise<Row | undefined> {
  const textByEngine = new WeakMap<DialectAdapter, string>();
  return async (db, ...values) => {
    const { adapter } = db.getExecutor();
    if (!textByEngine.has(adapter)) textByEngine.set(adapter, build(db, ...values).compile().sql);
    const { rows } = await db.executeQuery<Row>(
      CompiledQuery.raw(textByEngine.get(adapter)!, values),
    );
    return rows[0];
  };
}
