export default async function stopRealServer() {
  await globalThis.temporaryServer.stop();
  process.stderr.write(globalThis.temporaryServer.getLog().replace(/^.*\[INFO\].*\n/gm, ''));
}
