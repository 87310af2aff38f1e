import { AppRegistry, DevSettings, NativeModules } from 'react-native';
import { name as appName } from '../app.json';
import { createHttpScheduleSource } from '../src/api/http-schedule-source';
import { createPhoneDependencies } from '../src/app/create-phone-dependencies';
import { PhoneApp } from '../src/app/PhoneApp';
import type { ReminderScheduler } from '../src/dependencies';
import ports from './ports.json';
import { EXAMPLE_CONFIG } from './example-config';
import { FakeClock } from './fakes/fake-clock';
import { DEFAULT_TIME, SAMPLE_TIMES } from './sample-times';
import { createScenarioSource, NETWORK_SCENARIOS, type NetworkScenario } from './scenario-source';

const deviceDependencies = createPhoneDependencies(EXAMPLE_CONFIG);

const clock = new FakeClock(DEFAULT_TIME);
clock.startRunning();
for (const [name, isoTime] of Object.entries(SAMPLE_TIMES)) {
  DevSettings.addMenuItem(`Time: ${name}`, () => clock.setTime(isoTime));
}

DevSettings.addMenuItem('Time: device', () => clock.setTime(new Date().toISOString()));

let networkScenario: NetworkScenario = 'server';
for (const scenario of NETWORK_SCENARIOS) {
  DevSettings.addMenuItem(`Network: ${scenario}`, () => (networkScenario = scenario));
}

// The development API runs on the machine that serves this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const serverSource = createHttpScheduleSource(`http://${hostname}:${ports.api}`);

// The system fires notifications by its own clock.
const reminderScheduler: ReminderScheduler = {
  ...deviceDependencies.reminderScheduler,
  replacePending(notifications, channelName) {
    const clockOffset = Date.now() - clock.getNow();
    const shifted = notifications.map((notification) => ({
      ...notification,
      firesAt: notification.firesAt + clockOffset,
    }));
    return deviceDependencies.reminderScheduler.replacePending(shifted, channelName);
  },
};

const dependencies = {
  ...deviceDependencies,
  clock,
  reminderScheduler,
  scheduleSource: createScenarioSource(serverSource, () => networkScenario),
};

AppRegistry.registerComponent(appName, () => () => <PhoneApp dependencies={dependencies} />);
