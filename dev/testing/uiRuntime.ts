// Jest and the browser call a worklet as an ordinary closure. A phone evaluates its source text in a second
// runtime, with a copy of what it captured. This does the same, so an invalid worklet throws.
import { createContext, runInContext } from 'node:vm';

import { isSharedValue } from 'react-native-reanimated';

/** The properties that the worklets Babel plugin adds to a function. */
interface Worklet {
  __initData: { code: string };
  __closure: object;
}

/** Returns `root` as the UI runtime receives it. Shared values and `hostFunctions` are passed by reference. */
export function copyToUiRuntime<Root>(root: Root, hostFunctions: readonly unknown[]): Root {
  const runtime = createContext({});

  function copyFunction(source: object, path: string): unknown {
    if (!('__initData' in source)) {
      return () => {
        throw new TypeError(`${path} is not a worklet, but was called on the UI runtime`);
      };
    }
    const { __initData, __closure } = source as Worklet;
    return runInContext(`(${__initData.code})`, runtime).bind({ __closure: copyValue(__closure, path) });
  }

  function copyValue(value: unknown, path: string): unknown {
    if (hostFunctions.includes(value) || isSharedValue(value)) return value;
    if (typeof value === 'function') return copyFunction(value, path);
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return value.map((item, index) => copyValue(item, `${path}[${index}]`));
    if (value.constructor.name !== 'Object') {
      throw new TypeError(`${path} is an instance of ${value.constructor.name}; expected a plain object`);
    }
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, copyValue(item, `${path}.${key}`)]),
    );
  }

  return copyValue(root, 'root') as Root;
}
