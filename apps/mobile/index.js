import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import releaseConfig from './release-config.json';
import { createPhoneDependencies } from './src/app/create-phone-dependencies';
import { PhoneApp } from './src/app/PhoneApp';

const dependencies = createPhoneDependencies(releaseConfig);

AppRegistry.registerComponent(appName, () => () => <PhoneApp dependencies={dependencies} />);
