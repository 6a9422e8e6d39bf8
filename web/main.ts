import { App } from '../src/app/App';
import { startServices } from '../src/app/services';
import { mount } from './mount';

startServices();
mount(App);
