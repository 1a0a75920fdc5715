import { router } from 'expo-router';
import { useState } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { MoveButtons } from '@/components/reorder/MoveButtons';
import { RowButton } from '@/components/reorder/RowButton';
import { SortableList } from '@/components/reorder/SortableList';
import { formatCount } from '@/core/model/display';
import { startersToOffer } from '@/core/rules/packages';
import {
  Button,
  EmptyState,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Sheet,
  Text,
} from '@/design';
import { goBack } from '@/navigation/go-back';

import { idOfPackage, usePackages } from './usePackages';

const openEditor = (id: string) => router.navigate(`/settings/packages/${id}`);

export function PackagesScreen() {
  const { packages, save, remove, reorder } = usePackages();
  const scroller = useAnimatedRef<ScrollView>();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = packages.find(({ id }) => id === chosenId);
  const starters = startersToOffer(packages);
  const closing = (action?: () => void) => () => {
    setChosenId(undefined);
    action?.();
  };

  return (
    <Screen
      title="Packages"
      onBack={goBack}
      scrollRef={scroller}
      footer={<Button label="New package" icon="add" onPress={() => openEditor('new')} />}
    >
      {packages.length === 0 ? (
        <EmptyState
          icon="albums-outline"
          title="No packages yet"
          message="A package adds a whole signing’s documents to an entry at once."
        />
      ) : (
        <Section title="Your packages">
          <SortableList items={packages} keyOf={idOfPackage} scroller={scroller} onReorder={reorder}>
            {({ id, name, documents }) => (
              <>
                <RowButton title={name} onPress={() => openEditor(id)}>
                  <Text variant="supporting" ink="secondary">
                    {formatCount(documents.length, 'document')}
                  </Text>
                </RowButton>
                <IconButton
                  label={`Options for ${name}`}
                  icon="ellipsis-horizontal"
                  ink="secondary"
                  onPress={() => setChosenId(id)}
                />
              </>
            )}
          </SortableList>
        </Section>
      )}
      {starters.length > 0 && (
        <Section title="Starters">
          <ListGroup>
            {starters.map((starter) => (
              <ListRow
                key={starter.id}
                aria-label={`Add ${starter.name}`}
                label={starter.name}
                detail={formatCount(starter.documents.length, 'document')}
                trailing={<Icon name="add-circle-outline" ink="accent" size={24} />}
                onPress={() => save(starter)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {chosen && (
        <Sheet title={chosen.name} onClose={closing()}>
          <MoveButtons keys={packages.map(idOfPackage)} moving={chosen.id} onReorder={reorder} />
          <ListGroup>
            <ListRow icon="pencil" label="Edit package" onPress={closing(() => openEditor(chosen.id))} />
            <ListRow
              icon="trash-outline"
              tone="danger"
              label="Delete package"
              onPress={closing(() => remove(chosen))}
            />
          </ListGroup>
        </Sheet>
      )}
    </Screen>
  );
}
