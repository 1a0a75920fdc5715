import { useCallback, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announce } from '../announce';
import type { Action } from '../components/Banner';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { themedStyles } from '../theme';
import { RADIUS, SIZE, SPACE } from '../tokens';
import { useIsHidden } from './Hideable';
import { useLayers } from './LayerHost';

const GLANCE_MS = 2_600;
const READ_AND_ACT_MS = 7_000;

interface ToastOptions {
  failed?: boolean;
  action?: Action;
}

export function useToast(): (message: string, options?: ToastOptions) => void {
  const layers = useLayers();
  return useCallback(
    (message, options) => {
      const content = <Toast message={message} onDone={() => layers.remove('toast')} {...options} />;
      layers.show('toast', { content, modal: false });
    },
    [layers],
  );
}

function Toast({ message, failed, action, onDone }: ToastOptions & { message: string; onDone(): void }) {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + SPACE.sm;
  const hidden = useIsHidden();
  useEffect(() => {
    if (hidden) return;
    announce(message);
    const timer = setTimeout(onDone, action || failed ? READ_AND_ACT_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [hidden, message, action, failed, onDone]);

  return (
    <Row
      role="alert"
      style={[styles.toast, failed && styles.failed, !action && styles.passive, { marginTop }]}
    >
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} ink="onFill" size={18} />
      <Text variant="supporting" ink="onFill" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDone();
            action.onPress();
          }}
        >
          <Text variant="strong" ink="onFill" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  toast: {
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: theme.text,
    boxShadow: theme.shadows.floating,
  },
  failed: { backgroundColor: theme.tones.danger.fill },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACE.sm, fontWeight: '700' },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
