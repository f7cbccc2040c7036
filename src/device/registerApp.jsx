import {AppRegistry} from 'react-native';
import App from '../../App';
import {name} from '../../app.json';

export function registerApp(services) {
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(name, () => Root);
}
