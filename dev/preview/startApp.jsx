import { AppRegistry } from 'react-native';
import App from '../../App';
import { createServices } from '../../src/createServices';
import { createPreviewPlatform } from './createPreviewPlatform';

export async function startApp() {
  const response = await fetch('/preview.json');
  const { serverUrl } = await response.json();
  const services = createServices(await createPreviewPlatform({ serverUrl }));
  const Root = () => <App services={services} />;

  AppRegistry.registerComponent('Porchlight', () => Root);
  AppRegistry.runApplication('Porchlight', {
    rootTag: document.getElementById('root'),
  });
}
