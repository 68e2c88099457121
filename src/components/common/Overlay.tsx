// Renders sheets above the instrument's own view. React Native's Modal fails in an app extension.
import {
  createContext,
  Fragment,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type Layers = ReadonlyMap<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <OverlayContext value={setLayers}>
      {/* If it were flattened, each change of aria-hidden would detach and reinsert every native view. */}
      <View collapsable={false} aria-hidden={layers.size > 0} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
    </OverlayContext>
  );
}

function useSetLayers(): Dispatch<SetStateAction<Layers>> {
  const setLayers = use(OverlayContext);
  if (setLayers === null) throw new Error('An overlay requires an OverlayHost ancestor');
  return setLayers;
}

function removeLayer(layers: Layers, id: string): Layers {
  return new Map([...layers].filter(([layerId]) => layerId !== id));
}

/** `children` receive the contexts of the OverlayHost, not those of the calling screen. */
export function Overlay({ children }: { children: ReactNode }): null {
  const setLayers = useSetLayers();
  const id = useId();
  useLayoutEffect(() => setLayers((layers) => new Map(layers).set(id, children)), [setLayers, id, children]);
  useLayoutEffect(() => () => setLayers((layers) => removeLayer(layers, id)), [setLayers, id]);
  return null;
}

/**
 * Opens a sheet that outlives the caller, so that it survives a rotation that remounts the caller.
 * `renderSheet` runs once, so the sheet must subscribe to any value that changes. It replaces the caller's last sheet.
 */
export function useOpenSheet(): (renderSheet: (close: () => void) => ReactNode) => void {
  const setLayers = useSetLayers();
  const id = useId();
  return (renderSheet) => {
    const sheet = renderSheet(() => setLayers((layers) => removeLayer(layers, id)));
    setLayers((layers) => new Map(layers).set(id, sheet));
  };
}

const styles = StyleSheet.create({ content: { flex: 1 } });
