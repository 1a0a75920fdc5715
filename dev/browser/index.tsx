import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { BrowserPhone } from './BrowserPhone';
import { controls } from './controls';

window.devPanel = controls;
registerRootComponent(BrowserPhone);
