import { useState, type ReactNode } from 'react';
import { ScrollView, useColorScheme, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { DARK, Icon, LIGHT, RADIUS, SPACE, Text, ThemeContext, themedStyles, Touchable } from '@/design';

import { activity } from '../activity';
import { lens } from '../devices/id-cameras';
import { launch } from '../launch';
import { Panel } from './Panel';
import { SampleIds } from './SampleIds';

/** Narrower windows stand for a phone or a tablet, and the app takes their whole width. */
const DESKTOP_WIDTH = 1100;

/** A strip above the app that unfolds into the panel, and offers IDs by itself while one is wanted. */
function FoldedPanel() {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const scanning = useStore(lens, (state) => state.scanning);
  const latest = useStore(activity, (events) => events.at(-1));
  return (
    <>
      <Touchable
        aria-label="Dev panel"
        aria-expanded={open}
        style={styles.strip}
        onPress={() => setOpen(!open)}
      >
        <Text variant="capitals" ink="secondary">
          Dev panel
        </Text>
        <Text variant="supporting" ink="secondary" numberOfLines={1} style={styles.fill}>
          {latest}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {open && <Panel />}
      {!open && scanning && (
        <ScrollView horizontal contentContainerStyle={styles.licenses}>
          <SampleIds />
        </ScrollView>
      )}
    </>
  );
}

function Arrangement({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const desktop = useWindowDimensions().width >= DESKTOP_WIDTH;
  return (
    <View style={[styles.bench, desktop && styles.desk]}>
      <View style={desktop ? styles.phone : styles.fill}>{children}</View>
      <View role="complementary" aria-label="Dev panel" style={desktop ? styles.beside : styles.above}>
        {desktop ? <Panel /> : <FoldedPanel />}
      </View>
    </View>
  );
}

/** Puts the dev panel next to the app, and never over it. */
export function Workbench({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  if (!launch.showsPanel) return children;
  return (
    <ThemeContext value={theme}>
      <Arrangement>{children}</Arrangement>
    </ThemeContext>
  );
}

const BEZEL = 8;

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1, overflow: 'hidden' },
  bench: { flex: 1, flexDirection: 'column-reverse', backgroundColor: theme.tones.neutral.tint },
  desk: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xxxl },
  phone: {
    width: 390 + 2 * BEZEL,
    height: '96%',
    maxHeight: 844 + 2 * BEZEL,
    overflow: 'hidden',
    borderWidth: BEZEL,
    borderColor: 'black',
    borderRadius: RADIUS.tabBar,
  },
  beside: { width: 440, maxHeight: '100%' },
  above: { maxHeight: '50%', borderBottomWidth: 1, borderBottomColor: theme.controlBorder },
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  licenses: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
}));
