import { registerRootComponent } from 'expo';
import { App } from './App';
import { phoneServices } from './src/services/phone';

registerRootComponent(() => <App services={phoneServices} />);
