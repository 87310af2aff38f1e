import { officialLinks } from '../release-config.json';
import { createWebDependencies } from '../src/app/create-web-dependencies';
import { startWebApp } from '../src/app/start-web-app';
import { registerServiceWorker } from './register-service-worker';

// The precache downloads last, so that it does not compete with the first screen.
// A failed start registers too, because a new deployment may be the repair.
void startWebApp(createWebDependencies(officialLinks)).finally(registerServiceWorker);
