import { startTemporaryServer } from '../../../dev/commands/startTemporaryServer';

export default async function startRealServer() {
  globalThis.temporaryServer = await startTemporaryServer({ hasReferenceData: true });
  process.env.CONTRACT_SERVER_URL = globalThis.temporaryServer.url;
}
