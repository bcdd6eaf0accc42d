import { ACKNOWLEDGED, requireOwner, routes, type EventSummary } from '@orienteering/core';
import { asOwner, type OwnerTurn } from '../courses/changes.ts';
import { mount, type Area } from '../http/mount.ts';
import { createResultTables } from '../runs/results.ts';
import { requireMember } from './access.ts';
import { joinEvent, leaveEvent, tryCode } from './joining.ts';
import { closeEvent, publishEvent, removePerson, replaceCode, updateEvent } from './organising.ts';
import { listEvents, listPeople, withCourse } from './queries.ts';
import { lockEvent } from './store.ts';

interface EventCall {
  caller: { id: string };
  params: { id: string };
}

type Change = (turn: OwnerTurn, event: EventSummary) => Promise<void>;

export const serveEvents: Area = (app, context) => {
  const resultsOf = createResultTables(context);

  const showEvent = async ({ caller, params }: EventCall) =>
    withCourse(context.db, await requireMember(context, caller.id, params.id));

  const organise = ({ caller, params }: EventCall, change: Change) =>
    asOwner(context, caller.id, async (turn) => {
      await lockEvent(turn.tx, params.id);
      const event = await requireMember({ ...context, db: turn.tx }, caller.id, params.id);
      requireOwner(event);
      await change(turn, event);
    });

  const changeAndShow = async (call: EventCall, change: Change) => {
    await organise(call, change);
    return showEvent(call);
  };

  mount(app, routes.listEvents, async ({ caller }) => ({
    events: await listEvents(context, caller.id),
  }));

  mount(app, routes.getEvent, showEvent);

  mount(app, routes.getResults, async ({ caller, params }) =>
    resultsOf(await requireMember(context, caller.id, params.id)),
  );

  mount(app, routes.findEventByCode, ({ caller, params }) => tryCode(context, caller.id, params));

  mount(app, routes.register, ({ caller, params, body }) =>
    joinEvent(context, caller.id, { ...params, ...body }, 'runner'),
  );

  mount(app, routes.follow, ({ caller, params, body }) =>
    joinEvent(context, caller.id, { ...params, ...body }, 'follower'),
  );

  mount(app, routes.leaveEvent, async ({ caller, params }) => {
    await leaveEvent(context, caller.id, params.id);
    return ACKNOWLEDGED;
  });

  mount(app, routes.publishEvent, async ({ caller, body }) => {
    const id = await asOwner(context, caller.id, (turn) => publishEvent(turn, body));
    return showEvent({ caller, params: { id } });
  });

  mount(app, routes.updateEvent, (call) =>
    changeAndShow(call, (turn, event) => updateEvent(turn, event, call.body)),
  );

  mount(app, routes.closeEvent, (call) => changeAndShow(call, closeEvent));

  mount(app, routes.replaceEventCode, (call) => changeAndShow(call, replaceCode));

  mount(app, routes.listEventPeople, async ({ caller, params }) => {
    const event = await requireMember(context, caller.id, params.id);
    requireOwner(event);
    return { people: await listPeople(context, event) };
  });

  mount(app, routes.removeEventPerson, async (call) => {
    await organise(call, (turn, event) => removePerson(turn, event, call.params.userId));
    return ACKNOWLEDGED;
  });
};
