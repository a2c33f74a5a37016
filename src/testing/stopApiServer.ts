export default function stopApiServer() {
  return globalThis.apiServer.stop();
}
