import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createServices } from './src/createServices';
import { createPhonePlatform } from './src/platform/createPhonePlatform';

// Built outside React, since music and downloads carry on with no screen.
const services = createServices(createPhonePlatform());
const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
