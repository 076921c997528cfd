import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import express, { type NextFunction, type Request, type Response } from 'express';
import { ZodError } from 'zod';
import type { Engine } from '@/engines/createEngine';
import {
  generateBody,
  type GenerateLine,
  HOST_ROUTES,
  type LoadAnswer,
  type ModelAnswer,
  readAheadBody,
} from '@/engines/hostProtocol';

export type HostOptions = {
  /** 0 takes a free port. */
  port: number;
  /** The web export. */
  folder: string;
  /** Without one the app opens, and the coach is unavailable. */
  engine?: Engine;
};

export type Host = { url: string; close(): Promise<void> };

const LOOPBACK = '127.0.0.1';
const BODY_LIMIT = '256kb';

/** Any page that the browser has open can send requests to loopback, or point a name of its own at it. */
function ownOriginOnly(request: Request, response: Response, next: NextFunction): void {
  const { host, origin } = request.headers;
  const isOwnHost = [LOOPBACK, 'localhost'].includes(request.hostname);
  if (isOwnHost && (origin === undefined || origin === `http://${host}`)) next();
  else response.status(403).type('text').send('This server answers its own pages only.');
}

async function load(engine: Engine | undefined): Promise<LoadAnswer> {
  if (!engine) return { unavailable: 'missing' };
  await (engine.getStatus().phase === 'unavailable' ? engine.tryAgain() : engine.isAvailable());
  const status = engine.getStatus();
  return status.phase === 'unavailable' ? { unavailable: status.reason } : {};
}

async function streamReply(engine: Engine, request: Request, response: Response): Promise<void> {
  const { prompt, ...options } = generateBody.parse(request.body);
  const [system, ...messages] = prompt;
  const send = (line: GenerateLine): boolean => response.write(`${JSON.stringify(line)}\n`);
  const pageGone = new AbortController();
  response.on('close', () => pageGone.abort());
  response.type('application/x-ndjson').flushHeaders();

  let sentLength = 0;
  function onText(text: string): void {
    send({ added: text.slice(sentLength) });
    sentLength = text.length;
  }
  send(await engine.generate(messages, system.content, { ...options, onText, signal: pageGone.signal }));
  response.end();
}

function refuse(
  error: Error & { status?: number },
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) next(error);
  else response.sendStatus(error instanceof ZodError ? 400 : (error.status ?? 500));
}

/** Serves the web build and the engine behind it, to this computer only. */
export async function startHost({ port, folder, engine }: HostOptions): Promise<Host> {
  const app = express().use(
    ownOriginOnly,
    express.static(resolve(folder)),
    express.json({ limit: BODY_LIMIT }),
  );
  app.post(HOST_ROUTES.model, async (_request, response) => {
    response.json({ model: await engine?.describeModel() } satisfies ModelAnswer);
  });
  app.post(HOST_ROUTES.load, async (_request, response) => {
    response.json(await load(engine));
  });
  if (engine) {
    app.post(HOST_ROUTES.generate, (request, response) => streamReply(engine, request, response));
    app.post(HOST_ROUTES.readAhead, async (request, response) => {
      await engine.readAhead(readAheadBody.parse(request.body).systemPrompt);
      response.json({});
    });
  }
  app.use(refuse);

  const server = app.listen(port, LOOPBACK);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Choose another with --port.`)
      : error;
  });
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
