import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles, useTheme } from '../theme';
import { RADIUS, SPACE, type Tone } from '../tokens';
import { Column, Row, type FlexProps } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...rest }: FlexProps) {
  return <Column style={[useStyles().card, style]} {...rest} />;
}

interface ListCardProps extends TouchableProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** A further line, cut short where it does not fit. */
  detail?: string;
  /** Colors the stripe on its edge. */
  tone?: Tone;
  selected?: boolean;
  footer?: ReactNode;
}

export function ListCard({
  leading,
  title,
  subtitle,
  detail,
  tone,
  selected,
  footer,
  style,
  ...rest
}: ListCardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Touchable style={[styles.card, styles.listCard, selected && styles.selected, style]} {...rest}>
      {tone && <View style={[styles.stripe, { backgroundColor: tones[tone].fill }]} />}
      {leading}
      <Column fill gap="none">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="supporting" ink="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {!!detail && (
          <Text variant="supporting" ink="secondary" numberOfLines={1}>
            {detail}
          </Text>
        )}
        {footer && (
          <Row wrap gap="xs" style={styles.footer}>
            {footer}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: theme.shadows.card,
  },
  listCard: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, padding: SPACE.md },
  selected: { borderColor: theme.tones.accent.fill },
  stripe: {
    position: 'absolute',
    left: 0,
    top: SPACE.lg,
    bottom: SPACE.lg,
    width: 2,
    borderRadius: RADIUS.round,
  },
  footer: { marginTop: SPACE.sm },
}));
