import type { Server } from 'node:http';
import { serve, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { z } from 'zod';
import { fakeServerModes, type FakeServer } from './createFakeServer';

const modeChangeSchema = z.object({
  mode: z.enum(fakeServerModes),
  delay_ms: z.coerce.number().nonnegative().optional(),
});

/** Serves `fakeServer` over HTTP with `PUT /mode/:mode`, and returns a function that stops it. */
export function serveFakeServer(
  fakeServer: FakeServer,
  hostname: string,
  port: number,
): () => void {
  const app = new Hono<{ Bindings: HttpBindings }>();

  app.put('/mode/:mode', (context) => {
    const change = modeChangeSchema.safeParse({ ...context.req.query(), ...context.req.param() });
    if (!change.success) {
      return context.text(`${z.prettifyError(change.error)}\n`, 400);
    }
    fakeServer.setMode(change.data.mode, change.data.delay_ms);
    return context.text(`The fake server is in mode ${change.data.mode}\n`);
  });

  app.all('*', async (context) => {
    try {
      return await fakeServer.fetch(context.req.raw);
    } catch {
      // Mode `unreachable`, or the client gave up: drop the connection without a response.
      context.env.incoming.socket.destroy();
      return context.body(null);
    }
  });

  const server = serve({
    fetch: app.fetch,
    hostname,
    port,
    overrideGlobalObjects: false,
  }) as Server;
  return () => {
    server.close();
    server.closeAllConnections();
  };
}
