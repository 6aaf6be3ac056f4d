import Combine from 'lucide-react-native/icons/combine';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../theme';
import { useAppNavigation } from '../routes';
import { DeleteSheet } from './DeleteSheet';
import type { Selection } from './useSelection';

export const MIN_MERGE_COUNT = 2;

export function SelectionActions({ selection }: { selection: Selection }) {
  const navigation = useAppNavigation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { documents } = selection;

  function startMerge() {
    navigation.navigate('Merge', { documentIds: documents.map(({ id }) => id) });
    selection.clear();
  }

  return (
    <View style={styles.row}>
      <Button
        label="Delete"
        icon={Trash2}
        variant="secondary"
        onPress={() => setIsConfirmingDelete(true)}
        style={styles.button}
      />
      <Button
        label="Merge"
        icon={Combine}
        disabled={documents.length < MIN_MERGE_COUNT}
        onPress={startMerge}
        style={styles.button}
      />
      <DeleteSheet
        documents={isConfirmingDelete ? documents : []}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flex: 1 },
});
