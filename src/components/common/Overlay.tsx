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

/** `children` receive the contexts of the OverlayHost, not those of the calling screen. */
export function Overlay({ children }: { children: ReactNode }): null {
  const setLayers = use(OverlayContext);
  if (setLayers === null) throw new Error('Overlay requires an OverlayHost ancestor');
  const id = useId();

  useLayoutEffect(() => setLayers((layers) => new Map(layers).set(id, children)), [setLayers, id, children]);
  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id))),
    [setLayers, id],
  );
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
