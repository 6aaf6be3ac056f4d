import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme';
import {
  findNextUncertainWord,
  getSelectedWord,
  type ReviewAction,
  type ReviewState,
} from './reviewState';

interface ReviewControlsProps {
  state: ReviewState;
  dispatch: (action: ReviewAction) => void;
}

/** The field that corrects the selected word, between the buttons that turn the page. */
export function ReviewControls({ state, dispatch }: ReviewControlsProps) {
  const { pages, listIndex } = state;
  const word = getSelectedWord(state);
  const hasNextWord = findNextUncertainWord(state) !== undefined;
  const advanceToNextWord = () => dispatch({ type: 'advance' });
  const renderPageButton = (step: number) =>
    pages.length > 1 && (
      <IconButton
        icon={step < 0 ? ChevronLeft : ChevronRight}
        accessibilityLabel={step < 0 ? 'Previous page' : 'Next page'}
        disabled={!pages[listIndex + step]}
        onPress={() => dispatch({ type: 'showPage', listIndex: listIndex + step })}
      />
    );

  return (
    <View style={styles.row}>
      {renderPageButton(-1)}
      <View style={styles.center}>
        {word ? (
          <TextField
            label="Correction"
            isLabelHidden
            placeholder="Empty removes it"
            value={word.text}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType={hasNextWord ? 'next' : 'done'}
            submitBehavior="submit"
            onChangeText={(text) => dispatch({ type: 'changeText', text })}
            onSubmitEditing={advanceToNextWord}
            trailing={
              <Button
                label={hasNextWord ? 'Next' : 'Done'}
                size="small"
                onPress={advanceToNextWord}
              />
            }
          />
        ) : hasNextWord ? (
          <Button label="Next word to check" size="small" onPress={advanceToNextWord} />
        ) : (
          <Text variant="metadata" color="textSecondary" isCentered>
            Tap any word to correct it
          </Text>
        )}
      </View>
      {renderPageButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  center: { flex: 1 },
});
