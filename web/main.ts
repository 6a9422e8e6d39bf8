import { App } from '../src/app/App';
import { mount } from './mount';

mount(App);
