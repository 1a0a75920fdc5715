import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon, RADIUS, SIZE, SPACE, Text, themedStyles, Touchable } from '@/design';
import { usePhone } from '@/providers/services';

const TABS = {
  index: { label: 'Journal', icon: 'book' },
  drafts: { label: 'Drafts', icon: 'document-text' },
  business: { label: 'Business', icon: 'bar-chart' },
  settings: { label: 'Settings', icon: 'settings' },
} as const;

const RAISE = 28;
/** Labels grow with the system's text size as far as five of them fit. */
const LABEL_GROWTH = 1.3;

export const TAB_BAR_COVER = SPACE.md + SIZE.tabBar + RAISE;

export function TabBar({ state, navigation, insets, onNew }: BottomTabBarProps & { onNew(): void }) {
  const styles = useStyles();
  const { haptics } = usePhone();

  const caption = (label: string, active: boolean) => (
    <Text
      variant="caption"
      ink={active ? 'accent' : 'secondary'}
      maxFontSizeMultiplier={LABEL_GROWTH}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {label}
    </Text>
  );

  const tab = (name: keyof typeof TABS) => {
    const { label, icon } = TABS[name];
    const active = state.routes[state.index]?.name === name;
    const open = () => {
      haptics.play('light');
      navigation.navigate(name);
    };
    return (
      <Touchable role="tab" aria-label={label} aria-selected={active} onPress={open} style={styles.tab}>
        <Icon name={active ? icon : `${icon}-outline`} ink={active ? 'accent' : 'secondary'} size={23} />
        {caption(label, active)}
      </Touchable>
    );
  };

  const startEntry = () => {
    haptics.play('medium');
    onNew();
  };

  return (
    <View style={[styles.dock, { paddingBottom: insets.bottom + SPACE.md }]}>
      <View style={styles.ground} />
      <View role="tablist" style={styles.bar}>
        <View style={styles.plate} />
        {tab('index')}
        {tab('drafts')}
        <Touchable
          role="tab"
          aria-label="New"
          aria-selected={false}
          onPress={startEntry}
          style={[styles.tab, styles.new]}
        >
          <View style={styles.raised}>
            <Icon name="add" ink="accent" size={28} />
          </View>
          {caption('New', false)}
        </Touchable>
        {tab('business')}
        {tab('settings')}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // A list fades into the page above the bar, so that none of it shows beside or beneath.
  ground: {
    position: 'absolute',
    top: RAISE,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: theme.page,
    boxShadow: `0 0 10px 10px ${theme.page}`,
  },
  // The bar's bounds take in the raised circle, since Android ignores touches outside a parent.
  bar: {
    width: '100%',
    maxWidth: SIZE.form,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACE.xs,
    pointerEvents: 'box-none',
  },
  plate: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: SIZE.tabBar,
    backgroundColor: theme.card,
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
    borderColor: theme.border,
    boxShadow: theme.shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md - 1,
    borderRadius: RADIUS.card,
  },
  new: { paddingTop: 0 },
  raised: {
    width: SIZE.raised,
    height: SIZE.raised,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: theme.tones.accent.fill,
    backgroundColor: theme.card,
    boxShadow: theme.shadows.action,
  },
}));
