import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnounce } from '../announce';
import { useCramped } from '../text-size';
import { useTheme } from '../theme';
import { RADIUS, SPACE, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { useKeptInView } from './ScrollArea';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'warning-outline',
};

/** The other tones are advice, which a screen reader comes to in its turn. */
const NEWS: Tone[] = ['success', 'warning', 'danger'];

/** An action this short leaves room for the message beside it. */
const SHORT_LABEL = 7;

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function Banner({
  tone = 'accent',
  icon = ICONS[tone],
  title,
  message,
  action,
  children,
}: BannerProps) {
  const { tint } = useTheme().tones[tone];
  useAnnounce(NEWS.includes(tone) && [title, message].filter(Boolean).join('. '));
  const inView = useKeptInView(tone === 'danger' && (message || title));
  const beneath = useCramped() || !!title || (action?.label.length ?? 0) > SHORT_LABEL;
  const button = action && (
    <Touchable onPress={action.onPress} style={[styles.action, beneath && styles.beneath]}>
      <Text ink={tone} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row
      ref={inView}
      role={tone === 'danger' ? 'alert' : 'status'}
      align={beneath || children ? 'flex-start' : 'center'}
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon name={icon} ink={tone} />
      <Column fill gap="xs">
        {!!title && (
          <Text variant="strong" ink={tone}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="supporting" ink={tone} style={styles.message}>
            {message}
          </Text>
        )}
        {children}
        {beneath && button}
      </Column>
      {!beneath && button}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderRadius: RADIUS.input },
  action: {
    alignSelf: 'center',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -SPACE.md,
  },
  beneath: { alignSelf: 'flex-start', alignItems: 'flex-start', marginTop: -SPACE.sm },
  message: { marginVertical: 1 },
  actionLabel: { fontWeight: '700' },
});
