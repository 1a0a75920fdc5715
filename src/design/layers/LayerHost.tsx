import { createContext, use, useId, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '../tokens';

interface LayerEntry {
  content: ReactNode;
  /** Puts everything beneath it out of reach. */
  modal: boolean;
}

interface Layers {
  show(id: string, layer: LayerEntry): void;
  remove(id: string): void;
}

const LayersContext = createContext<Layers | null>(null);

export function useLayers(): Layers {
  const layers = use(LayersContext);
  if (!layers) throw new Error('Sheets and toasts need a LayerHost above them.');
  return layers;
}

/** Whether the host has room to center a dialog. */
export const WideHost = createContext(false);

const outOfReach = (covered: boolean) => ({ 'aria-hidden': covered, inert: covered });

/**
 * Draws sheets and toasts over its children. They are plain views rather than native modals, which
 * open in a window of their own and would show through the lock and signer mode.
 */
export function LayerHost({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState(new Map<string, LayerEntry>());
  const layers = useMemo<Layers>(
    () => ({
      show: (id, layer) => setEntries((shown) => new Map(shown).set(id, layer)),
      remove: (id) => setEntries((shown) => new Map([...shown].filter(([other]) => other !== id))),
    }),
    [],
  );
  const [wide, setWide] = useState(false);
  const topModal = [...entries.values()].filter(({ modal }) => modal).pop();
  return (
    <LayersContext value={layers}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setWide(nativeEvent.layout.width > SIZE.column)}
      >
        <View role="main" collapsable={false} style={styles.fill} {...outOfReach(!!topModal)}>
          {children}
        </View>
        {[...entries].map(([id, layer]) => (
          <View
            key={id}
            collapsable={false}
            style={[StyleSheet.absoluteFill, styles.layer, !layer.modal && styles.above]}
            {...outOfReach(layer.modal && layer !== topModal)}
          >
            <WideHost value={wide}>{layer.content}</WideHost>
          </View>
        ))}
      </View>
    </LayersContext>
  );
}

/** Moves its children to the nearest host. They see the contexts above that host, and no nearer one. */
export function ModalLayer({ children }: { children: ReactNode }) {
  const layers = useLayers();
  const id = useId();
  useLayoutEffect(() => layers.show(id, { content: children, modal: true }), [layers, id, children]);
  useLayoutEffect(() => () => layers.remove(id), [layers, id]);
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { pointerEvents: 'box-none', overflow: 'hidden' },
  above: { zIndex: 1 },
});
