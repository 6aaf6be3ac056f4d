import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { showErrorToast, showToast } from '../../components/Toast';
import type { Document } from '../../documents/model';
import { joinParagraphs } from '../../ocr/paragraphs';
import { spacing } from '../../theme';
import { useAppNavigation } from '../routes';
import { listEditableParagraphs } from './headings';
import type { ReviewPage } from './reviewState';

interface ExportButtonsProps {
  document: Document;
  pages: readonly ReviewPage[];
}

export function ExportButtons({ document, pages }: ExportButtonsProps) {
  const navigation = useAppNavigation();
  const pageWords = pages.map(({ words }) => words);

  function copyAll() {
    setStringAsync(joinParagraphs(pageWords).join('\n\n')).then(
      () => showToast('Copied'),
      showErrorToast,
    );
  }

  function editAsText() {
    navigation.navigate('TextCreator', {
      initialText: {
        title: document.name,
        paragraphs: listEditableParagraphs(pageWords),
        origin: 'typed',
        protectedDocumentId: document.isProtected ? document.id : undefined,
      },
    });
  }

  return (
    <View style={styles.row}>
      <Button
        label="Copy all"
        icon={Copy}
        variant="secondary"
        onPress={copyAll}
        style={styles.button}
      />
      <Button
        label="Edit as text"
        icon={Pencil}
        variant="secondary"
        onPress={editAsText}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
