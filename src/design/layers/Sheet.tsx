import { use, useEffect, useMemo, useState, type ReactNode, type Ref } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';

import { IconButton } from '../components/Button';
import { Row } from '../components/Layout';
import { Pinned, useFooterPadding } from '../components/Pinned';
import { ScrollArea } from '../components/ScrollArea';
import { Text } from '../components/Text';
import { TextLanguage } from '../language';
import { timing, whenMotionAllowed } from '../motion';
import { themedStyles } from '../theme';
import { DURATION, RADIUS, SPACE } from '../tokens';
import { ModalLayer, WideHost } from './LayerHost';
import { useTapGuard } from './TapGuard';
import { useDialogKeys } from './useDialogKeys';

const CLOSING_DRAG = 120;
const ENTRY_OFFSET = 48;
const CLOSE = { en: 'Close', es: 'Cerrar' };

interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes the place of Close, in a sheet whose footer closes it. */
  action?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Open for as long as it is rendered: a bottom sheet on a phone, a centered dialog on a wide display. */
export function Sheet(props: SheetProps) {
  return (
    <ModalLayer>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

const settle = (value: Animated.Value, at = 0) =>
  whenMotionAllowed(timing(value, at, DURATION.usual), () => value.setValue(at));

export function SheetPanel({ title, onClose, action, footer, scrollRef, children }: SheetProps) {
  const styles = useStyles();
  const paddingBottom = useFooterPadding();
  const centered = use(WideHost);
  const dialogKeys = useDialogKeys(onClose);
  const closeLabel = CLOSE[use(TextLanguage)];
  const admit = useTapGuard();
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  const [shade] = useState(() => new Animated.Value(0));
  useEffect(() => settle(offset), [offset]);
  useEffect(() => settle(shade, 1), [shade]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > SPACE.sm,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          settle(offset);
          if (dy > CLOSING_DRAG) onClose();
        },
      }),
    [offset, onClose],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.host, centered && styles.centered]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: shade }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(press) => admit(press) && onClose()}
      />
      <Animated.View style={[styles.frame, { transform: [{ translateY: offset }] }]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.panel, centered ? styles.dialog : { paddingBottom }]}
          {...dialogKeys}
        >
          <Pinned {...drag.panHandlers}>
            {!centered && <View style={styles.handle} />}
            <Row style={styles.header}>
              <Text level={1} variant="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              {action || <IconButton label={closeLabel} icon="close" ink="secondary" onPress={onClose} />}
            </Row>
          </Pinned>
          <ScrollArea
            ref={scrollRef}
            contentContainerStyle={styles.content}
            footer={footer && <Pinned style={styles.footer}>{footer}</Pinned>}
          >
            {children}
          </ScrollArea>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  host: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { backgroundColor: theme.scrim },
  centered: { justifyContent: 'center' },
  frame: { width: '100%', maxWidth: 560, maxHeight: '88%' },
  panel: {
    flexShrink: 1,
    paddingTop: SPACE.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.page,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  dialog: { paddingBottom: SPACE.lg, borderRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 42,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: theme.controlBorder,
  },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
  title: { flex: 1 },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
}));
