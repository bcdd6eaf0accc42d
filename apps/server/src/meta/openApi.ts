import swagger from '@fastify/swagger';
import { LIVE_SOCKET_PATH, routes, SERVER_TIME_HEADER } from '@orienteering/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const DESCRIPTION = `
Sign up or sign in, then send the reply's token as \`Authorization: Bearer TOKEN\`. Bodies are JSON.
A refusal is \`{"error": {"code", "message"}}\`; act on the code, and show the message.

Dates are milliseconds since 1970 in UTC, and each reply's \`${SERVER_TIME_HEADER}\` header gives the
server's clock. \`atMs\`, \`endedAtMs\` and \`finishMs\` count from the runner's Start.

To run an event: \`findEventByCode\`, then \`register\`, whose \`myRun.id\` is the participant's id. Send
\`startRun\` with a \`recordingId\` of your choosing, then \`uploadPunch\`, \`uploadTrack\` and \`finishRun\`
with the same one. The result is provisional until every chunk of track is in.

Live tracking is a WebSocket at \`${LIVE_SOCKET_PATH}\`. Send \`{"type": "authenticate", "token"}\` and wait for
\`ready\`. Then send \`{"type": "subscribe", "eventId"}\` to follow, or
\`{"type": "position", "participantId", "lat", "lon", "at", "lastSeq"}\` to be followed. Each frame
from the server is a list of messages.
`.trim();

const ROUTE_NAMES = new Map(
  Object.entries(routes).map(([name, { method, path }]) => [`${method} ${path}`, name]),
);

/** Describes the routes that are added after it. Each goes by its name in the app's own client. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const operationId = ROUTE_NAMES.get(`${input.route.method} ${url}`);
      return { url, schema: { ...schema, operationId } };
    },
    openapi: {
      openapi: '3.1.0',
      info: { title: 'GPS Orienteering', version: '1', description: DESCRIPTION },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });
}
