import { createWebDependencies } from '../../src/app/create-web-dependencies';
import { startWebApp } from '../../src/app/start-web-app';
import '../../web/styles.css';
import { EXAMPLE_CONFIG } from '../example-config';
import { FakeClock } from '../fakes/fake-clock';
import { DEFAULT_TIME } from '../sample-times';

const clock = new FakeClock(new URLSearchParams(location.search).get('now') || DEFAULT_TIME);
clock.startRunning();

void startWebApp({ ...createWebDependencies(EXAMPLE_CONFIG.officialLinks), clock });
