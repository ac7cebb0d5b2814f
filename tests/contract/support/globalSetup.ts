import { startTemporaryServer } from '../../../dev/commands/startTemporaryServer';

export default async function startRealServer() {
  globalThis.temporaryServer = await startTemporaryServer();
  process.env.CONTRACT_SERVER_URL = globalThis.temporaryServer.url;
}
