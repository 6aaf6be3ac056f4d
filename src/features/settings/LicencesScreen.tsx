import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import licences from '../../../assets/generated/licences.json';
import { Card, Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

export function LicencesScreen() {
  const [selected, setSelected] = useState<(typeof licences)[number]>();
  return (
    <Screen
      header={<ScreenHeader title="Open-source licences" subtitle="Sheaf is built on these" />}
    >
      <Card style={styles.list}>
        <FlatList
          data={licences}
          keyExtractor={({ name }) => name}
          initialNumToRender={14}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <ListRow title={item.name} subtitle={item.licence} onPress={() => setSelected(item)} />
          )}
        />
      </Card>
      <Sheet
        isOpen={selected !== undefined}
        title={selected?.name ?? ''}
        subtitle={selected?.licence}
        onClose={() => setSelected(undefined)}
      >
        <Text variant="metadata" color="textSecondary" selectable>
          {selected?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
