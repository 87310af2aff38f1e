export { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database';
export { startTestServer, type TestServer } from './test-server';
