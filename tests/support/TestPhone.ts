import { loadAppServices } from '../../src/state/appServices';
import { createEngineStore } from '../../src/sync/engineStore';
import { createMemoryDevice } from './memoryDevice';

export const SERVER_URL = 'https://hearthleaf.test';

const runningPhones = new Set<TestPhone>();

afterEach(() => {
  for (const phone of runningPhones) phone.killApp();
});

/** Stops every call to `target` once `isKilled()`, as the death of the process does. */
function guardCalls(target, isKilled) {
  return new Proxy(target, {
    get:
      (_target, name) =>
      (...args) =>
        isKilled() ? new Promise(() => undefined) : target[name](...args),
  });
}

/** The app's data layer on an in-memory device, with a network that a test can interfere with. */
export class TestPhone {
  /** `METHOD /path` of each request that left the phone. */
  requestLog = [];
  device;
  services;
  private engineStore;
  private process = { isKilled: true };
  private interceptor;

  constructor({ server, clock }) {
    const forward = (request) => server.fetch(request);
    this.device = createMemoryDevice({
      clock,
      fetch: async (request) => {
        if (!this.device.connectivity.getValue()) throw new TypeError('Network request failed');
        const route = `${request.method} ${new URL(request.url).pathname}`;
        this.requestLog.push(route);
        const response = await this.interceptor?.({
          route,
          request,
          forward: () => forward(request),
        });
        return response ?? forward(request);
      },
    });
  }

  get sessionManager() {
    return this.services.sessionManager;
  }

  get session() {
    return this.sessionManager.store.getState();
  }

  get engine() {
    return this.engineStore.getState().engine;
  }

  get context() {
    return { engine: this.engine, device: this.device, memberId: this.engine.memberId };
  }

  get tables() {
    return this.engine.getSnapshot().tables;
  }

  get writes() {
    return this.engine.queue.getWrites();
  }

  listRows(tableName) {
    return [...this.tables[tableName].values()];
  }

  /** `interceptor` returns a response, throws, or returns nothing to let the request through. */
  interceptRequests(interceptor) {
    this.interceptor = interceptor;
  }

  setOnline(isOnline) {
    this.device.connectivity.setValue(isOnline);
  }

  async sync() {
    await this.engine?.syncNow();
  }

  async launchApp() {
    const process = { isKilled: false };
    const isKilled = () => process.isKilled;
    const device = {
      ...this.device,
      storage: guardCalls(this.device.storage, isKilled),
      secrets: guardCalls(this.device.secrets, isKilled),
      fetch: (request) =>
        isKilled() ? Promise.reject(new TypeError('killed')) : this.device.fetch(request),
    };
    this.process = process;
    this.services = await loadAppServices(device, { defaultServerUrl: '', allowsHttp: false });
    this.engineStore = createEngineStore(this.services);
    runningPhones.add(this);
    await this.sync();
  }

  killApp() {
    this.process.isKilled = true;
    this.engine?.stopSync();
    runningPhones.delete(this);
  }

  async restartApp() {
    this.killApp();
    await this.launchApp();
  }
}
