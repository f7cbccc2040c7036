import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {createDeviceServices} from './src/device';

const services = createDeviceServices(process.env.PUBLIC_URL);

AppRegistry.registerComponent(
  name,
  () =>
    function Tablemoot() {
      return createElement(App, {services});
    },
);
