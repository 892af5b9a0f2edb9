import { startServer } from './startServer.js';

await startServer();
