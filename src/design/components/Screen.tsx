import { createContext, use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '../theme';
import { SIZE, SPACE } from '../tokens';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Pinned, useFooterPadding } from './Pinned';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

/** How much of a screen's bottom edge a floating tab bar covers, above the safe area. */
export const TabBarCover = createContext(0);

/** The padding that lets the end of a list scroll clear of the tab bar and the home bar. */
export const useBottomClearance = (): number => use(TabBarCover) + useSafeAreaInsets().bottom + SPACE.xxl;

interface ScreenProps {
  title?: string;
  subtitle?: string;
  onBack?(): void;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list, which then sets its own gutter. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Keeps a short form narrow on a wide display. */
  narrow?: boolean;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, subtitle, onBack, actions, footer, scrolls = true, scrollRef, narrow, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const footerPadding = useFooterPadding();
  const column = [styles.column, narrow && styles.narrow];
  const pinnedFooter = footer && (
    <Pinned style={[styles.footer, { paddingBottom: footerPadding }]}>
      <Column gap="sm" style={[column, styles.gutter]}>
        {footer}
      </Column>
    </Pinned>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {!!title && (
        <Pinned style={[column, styles.header]}>
          {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} style={styles.back} />}
          <Column fill gap="none">
            <Text level={1} variant={onBack ? 'title' : 'hero'} numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="supporting" ink="secondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Column>
          {actions && (
            <Row gap="none" style={styles.actions}>
              {actions}
            </Row>
          )}
        </Pinned>
      )}
      {scrolls ? (
        <ScrollArea
          ref={scrollRef}
          footer={pinnedFooter}
          contentContainerStyle={[column, styles.content, { paddingBottom: footer ? SPACE.lg : clearance }]}
        >
          {children}
        </ScrollArea>
      ) : (
        <>
          <View style={[column, styles.fill]}>{children}</View>
          {pinnedFooter}
        </>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  narrow: { maxWidth: SIZE.form },
  gutter: { paddingHorizontal: SPACE.lg },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  actions: { marginRight: -SPACE.sm },
  back: { marginLeft: -SPACE.md },
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  footer: { paddingTop: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.border },
}));
