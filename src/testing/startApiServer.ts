import { ApiServerProcess } from './apiServerProcess';

declare global {
  var apiServer: ApiServerProcess;
}

export default async function startApiServer() {
  globalThis.apiServer = new ApiServerProcess();
  await globalThis.apiServer.start('jest');
  process.env.TEST_API_URL = globalThis.apiServer.url;
}
