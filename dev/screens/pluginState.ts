import { PLUGIN_SIZES, type ScreenState } from './screenState';

/** Shows `state` in the plug-in view, which ignores editSession and starts on the first factory preset. */
export function createPluginState(state: ScreenState): ScreenState {
  return { sizes: PLUGIN_SIZES, ...state, name: `plugin-${state.name}`, path: '/?plugin' };
}
