import {createDeviceServices} from './src/device';
import {registerApp} from './src/device/registerApp';

registerApp(createDeviceServices(process.env.PUBLIC_URL));
