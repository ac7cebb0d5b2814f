import { Hono } from 'hono';
import type { Clock } from '../../src/device/types';
import { RequestError } from './errors';
import { createAccountManagementRoutes } from './routes/account';
import { createAccountRoutes } from './routes/accounts';
import { createBookRoutes } from './routes/books';
import { createCatalogRoutes } from './routes/catalog';
import { createChildRoutes } from './routes/children';
import { createDictionaryRoutes } from './routes/dictionary';
import { createExportRoutes } from './routes/export';
import { createFamilyRoutes } from './routes/families';
import { createFileRoutes } from './routes/files';
import { createImageRoutes } from './routes/images';
import { createImportRoutes } from './routes/imports';
import { createMemberRoutes } from './routes/members';
import { createPositionRoutes } from './routes/positions';
import { createReadingRoutes } from './routes/reading';
import {
  createRecoveryRoutes,
  printRecoveryCode,
  type RecoveryCodeSender,
} from './routes/recovery';
import { createReviewRoutes } from './routes/reviews';
import { createShareRoutes } from './routes/shares';
import { createSyncRoutes } from './routes/sync';
import { createWordRoutes } from './routes/words';
import type { ServerState } from './serverState';
import { SessionStore } from './SessionStore';

/** Longer than the app's request timeout. */
const defaultSlowDelayMs = 20_000;

/** Authentication, and the reads that use POST. */
const unrefusedPathPattern = /^\/(auth\/.*|dictionary\/lookup|files\/[^/]+\/url)$/;

/**
 * - `slow` processes each request at once, and delays the response.
 * - `unreachable` rejects like a network error, and processes nothing.
 * - `refusing` replies 403 `forbidden` to each write. Reads and `/auth/*` work.
 */
export const fakeServerModes = ['normal', 'slow', 'unreachable', 'refusing'] as const;

export type FakeServerMode = (typeof fakeServerModes)[number];

export interface FakeServerOptions {
  /** Expires tokens and invite codes, and limits dates. Defaults to the system clock. */
  clock?: Clock;
  /** The maximum number of rows and tombstones in one sync page. */
  pageSize?: number;
  /** Stands in for e-mail. Defaults to the console; null is a server without SMTP. */
  sendRecoveryCode?: RecoveryCodeSender | null;
}

export interface FakeServer {
  /** Routes by the request's path, and ignores its host. */
  fetch(request: Request): Promise<Response>;
  setMode(mode: FakeServerMode, slowDelayMs?: number): void;
}

function createApp(state: ServerState, sendRecoveryCode: RecoveryCodeSender | null): Hono {
  return new Hono()
    .get('/health', (context) => context.body(null, 204))
    .route('/', createAccountRoutes(state))
    .route('/', createAccountManagementRoutes(state))
    .route('/', createRecoveryRoutes(state, sendRecoveryCode))
    .route('/', createExportRoutes(state))
    .route('/', createFamilyRoutes(state))
    .route('/', createMemberRoutes(state))
    .route('/', createChildRoutes(state))
    .route('/', createBookRoutes(state))
    .route('/', createReadingRoutes(state))
    .route('/', createPositionRoutes(state))
    .route('/', createDictionaryRoutes(state))
    .route('/', createFileRoutes(state))
    .route('/', createImageRoutes(state))
    .route('/', createReviewRoutes(state))
    .route('/', createShareRoutes(state))
    .route('/', createWordRoutes(state))
    .route('/', createCatalogRoutes(state))
    .route('/', createImportRoutes(state))
    .route('/', createSyncRoutes(state))
    .notFound(() => new RequestError('not_found', 'No route matches the path').toResponse())
    .onError((error) => {
      if (error instanceof RequestError) {
        return error.toResponse();
      }
      console.error(error);
      return new RequestError('server_error', error.message).toResponse();
    });
}

function isRefusable(request: Request): boolean {
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  return !isRead && !unrefusedPathPattern.test(new URL(request.url).pathname);
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new DOMException('The request was aborted', 'AbortError'));
    });
  });
}

/** Every route of the API, in memory. */
export function createFakeServer({
  clock = { getNow: () => new Date() },
  pageSize = 5000,
  sendRecoveryCode = printRecoveryCode,
}: FakeServerOptions = {}): FakeServer {
  const state: ServerState = {
    clock,
    pageSize,
    accountsById: new Map(),
    sessions: new SessionStore(clock),
    families: new Set(),
  };
  const app = createApp(state, sendRecoveryCode);
  let behavior = { mode: 'normal' as FakeServerMode, slowDelayMs: defaultSlowDelayMs };

  return {
    async fetch(request) {
      const { mode, slowDelayMs } = behavior;
      if (mode === 'unreachable') {
        throw new TypeError('Network request failed');
      }
      if (mode === 'refusing' && isRefusable(request)) {
        return new RequestError('forbidden', 'The fake server is in mode refusing').toResponse();
      }
      const response = await app.fetch(request);
      if (mode === 'slow') {
        await waitUnlessAborted(slowDelayMs, request.signal);
      }
      return response;
    },
    setMode(mode, slowDelayMs = defaultSlowDelayMs) {
      behavior = { mode, slowDelayMs };
    },
  };
}
