import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Hideable } from './Hideable';
import { LayerHost } from './LayerHost';

/**
 * While `cover` is given, it is all that can be seen, heard or reached. The children, with their sheets
 * and toasts, keep their state behind it.
 */
export function Curtain({ cover, children }: { cover: ReactNode; children: ReactNode }) {
  const drawn = !!cover;
  useEffect(() => {
    if (!drawn) return;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, [drawn]);

  return (
    <View style={styles.fill}>
      <Hideable hidden={drawn}>{children}</Hideable>
      {drawn && <LayerHost>{cover}</LayerHost>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
