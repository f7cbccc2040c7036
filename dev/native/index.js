import {createDeviceServices} from '../../src/device';
import {registerApp} from '../../src/device/registerApp';
import {instantBilling} from '../instantBilling';
import {notifeePush} from './notifeePush';

registerApp({
  ...createDeviceServices(process.env.PUBLIC_URL || 'http://localhost:3000'),
  push: notifeePush,
  billing: instantBilling,
});
