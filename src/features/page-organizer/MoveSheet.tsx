import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Move from 'lucide-react-native/icons/move';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { formatCount, formatNumber } from '../../core/format';
import { parsePageNumber } from '../../core/pageRange';
import { spacing } from '../../theme';

interface MoveFormProps {
  pageCount: number;
  selectedCount: number;
  onMove: (toIndex: number) => void;
}

function MoveForm({ pageCount, selectedCount, onMove }: MoveFormProps) {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const lastPageNumber = pageCount - selectedCount + 1;
  const instruction = `Enter a number from 1 to ${formatNumber(lastPageNumber)}`;

  function submitPageNumber() {
    const pageNumber = parsePageNumber(text, lastPageNumber);
    if (pageNumber === undefined) setIsInvalid(true);
    else onMove(pageNumber - 1);
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          label="To start"
          icon={ArrowUpToLine}
          variant="secondary"
          onPress={() => onMove(0)}
          style={styles.shortcut}
        />
        <Button
          label="To end"
          icon={ArrowDownToLine}
          variant="secondary"
          onPress={() => onMove(lastPageNumber - 1)}
          style={styles.shortcut}
        />
      </View>
      <TextField
        label={selectedCount === 1 ? 'New page number' : 'New page number for the first of them'}
        hint={instruction}
        error={isInvalid ? instruction : undefined}
        value={text}
        inputMode="numeric"
        returnKeyType="done"
        onChangeText={(value) => {
          setText(value);
          setIsInvalid(false);
        }}
        onSubmitEditing={submitPageNumber}
        trailing={<Button label="Move" size="small" onPress={submitPageNumber} />}
      />
    </>
  );
}

/** The button alternative to dragging, which also moves several pages at once. */
export function MoveSheet({
  isOpen,
  onClose,
  ...props
}: MoveFormProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Move ${formatCount(props.selectedCount, 'page')}`}
      chip={{ icon: Move, color: 'blue' }}
    >
      <MoveForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: { flex: 1 },
});
