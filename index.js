import {registerRootComponent} from 'expo';

import App from './App';
import {createDeviceServices} from './services/createDeviceServices';

const services = createDeviceServices();
services.systemInterface.holdSplashScreen();

registerRootComponent(() => <App services={services} />);
