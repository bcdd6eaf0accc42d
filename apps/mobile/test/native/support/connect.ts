import { UnreachableError, type Api } from '@orienteering/core';

type Connect = (token: string | null) => Api;

const nowhere: Connect = () =>
  new Proxy({} as Api, { get: () => () => Promise.reject(new UnreachableError()) });

let current = nowhere;

export function connectTo(server: Connect): void {
  current = server;
}

/** Takes the place of the app's own `connect`, so that no test opens a socket. */
export const connect: Connect = (token) => current(token);
