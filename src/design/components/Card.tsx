import { themedStyles } from '../theme';
import { RADIUS, SPACE } from '../tokens';
import { Column, type FlexProps } from './Layout';

export function Card({ style, ...rest }: FlexProps) {
  return <Column style={[useStyles().card, style]} {...rest} />;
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
}));
