import '@/platform/plugin/configureArktype';

import { registerRootComponent } from 'expo';
import { createElement, useState, type ReactElement } from 'react';

import { PluginApp } from '@/app/plugin/PluginApp';
import { createPluginServices } from '@/platform/plugin/createPluginServices';

/** Mounted once per open view. All audio unit instances of a process share this runtime. */
function PluginRoot({ instanceId }: { instanceId: number }): ReactElement {
  const [services] = useState(() => createPluginServices(instanceId));
  return createElement(PluginApp, { services });
}

registerRootComponent(PluginRoot);
