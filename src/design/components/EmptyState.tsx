import { StyleSheet } from 'react-native';

import { useAnnounce } from '../announce';
import { SIZE, SPACE, type Tone } from '../tokens';
import type { Action } from './Banner';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  useAnnounce(tone === 'warning' && `${title}. ${message}`);
  return (
    <Column align="center" style={styles.state}>
      <IconTile name={icon} tone={tone} size={52} />
      <Column gap="xs">
        <Text level={2} variant="title" centered>
          {title}
        </Text>
        <Text ink="secondary" centered>
          {message}
        </Text>
      </Column>
      {action && <Button variant="tinted" {...action} />}
    </Column>
  );
}

export function FailedState({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry(): void;
}) {
  const action = { label: 'Try again', onPress: onRetry };
  return (
    <EmptyState icon="alert-circle-outline" tone="warning" title={title} message={message} action={action} />
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.form,
    paddingVertical: SPACE.xxxl,
    paddingHorizontal: SPACE.lg,
  },
});
