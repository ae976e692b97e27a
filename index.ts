import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { App } from './src/App';

const adapters = createDeviceAdapters();

function DeviceApp(): ReactElement {
  return createElement(App, { adapters });
}

registerRootComponent(DeviceApp);
