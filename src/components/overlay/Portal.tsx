import { createContext, useContext, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ThemeProvider, useTheme } from '../../theme';

// Overlays are drawn in the React tree, not in a native Modal: on iOS a native presentation can
// open on the external display, and one cannot open while another closes.

interface Layer {
  element: ReactNode;
  /** Hides everything below the layer from screen readers. */
  isModal: boolean;
}

type LayerStore = StoreApi<{ layers: ReadonlyMap<string, Layer> }>;

const LayerStoreContext = createContext<LayerStore | null>(null);

function setLayer(store: LayerStore, id: string, layer: Layer | null): void {
  const layers = new Map(store.getState().layers);
  if (layer) layers.set(id, layer);
  else layers.delete(id);
  store.setState({ layers });
}

function LayerStack({ store, children }: { store: LayerStore; children: ReactNode }): ReactNode {
  const layers = [...useStore(store, (state) => state.layers)];
  const topModalIndex = layers.map(([, { isModal }]) => isModal).lastIndexOf(true);
  return (
    <>
      <View collapsable={false} aria-hidden={topModalIndex >= 0} style={styles.content}>
        {children}
      </View>
      {layers.map(([id, { element }], index) => (
        <View key={id} collapsable={false} aria-hidden={index < topModalIndex} style={styles.layer}>
          {element}
        </View>
      ))}
    </>
  );
}

/** Draws every Portal among its descendants above `children`, the latest on top. */
export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState<LayerStore>(() => createStore(() => ({ layers: new Map() })));
  return (
    <LayerStoreContext value={store}>
      <LayerStack store={store}>{children}</LayerStack>
    </LayerStoreContext>
  );
}

/**
 * Moves `children` to the host, with the current theme but no other local context. They update one
 * commit after their owner, so keep the state of a text input inside the portal.
 */
export function Portal({ isModal, children }: { isModal: boolean; children: ReactNode }): null {
  const store = useContext(LayerStoreContext);
  if (!store) throw new Error('Portal requires a PortalHost');
  const id = useId();
  const themeIndex = useTheme().index;

  useLayoutEffect(() => {
    const element = <ThemeProvider themeIndex={themeIndex}>{children}</ThemeProvider>;
    setLayer(store, id, { element, isModal });
  }, [store, id, themeIndex, isModal, children]);
  useLayoutEffect(() => () => setLayer(store, id, null), [store, id]);
  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
