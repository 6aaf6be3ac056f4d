import * as Haptics from 'expo-haptics';
import Combine from 'lucide-react-native/icons/combine';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { OperationSheet } from '../../components/OperationSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { UnlockForm } from '../../components/UnlockForm';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { formatCount } from '../../core/format';
import { describeNameProblem } from '../../documents/fileNames';
import { useDocuments, useLibrary } from '../../documents/hooks';
import { type Document, isDamaged } from '../../documents/model';
import { useOperation } from '../../documents/useOperation';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { useSignedCopyWarning } from '../useSignedCopyWarning';
import { AddSourceSheet, listCandidates } from './AddSourceSheet';
import { mergeDocuments, sumDocuments } from './mergeDocuments';
import { SourceOptionsSheet } from './SourceOptionsSheet';
import { describeSize, SourceRow } from './SourceRow';
import { useMergeSources } from './useMergeSources';

const DEFAULT_NAME = 'Merged PDF';

type OpenSheet = { type: 'add' } | { type: 'options' | 'unlock'; document: Document };

export function MergeScreen({ route, navigation }: ScreenProps<'Merge'>) {
  const { documentIds } = route.params;
  const library = useLibrary();
  const operation = useOperation();
  const signedWarning = useSignedCopyWarning(operation, {
    resultName: 'the merged PDF',
    confirmLabel: 'Merge anyway',
  });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { documents, setDocuments, isLocked, markUnlocked } = useMergeSources(documentIds);
  const candidates = listCandidates(useDocuments(), documents);
  const [name, setName] = useState(DEFAULT_NAME);
  const [keepsProtection, setKeepsProtection] = useState(true);
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const closeSheet = () => setOpenSheet(undefined);
  const unlockingDocument = openSheet?.type === 'unlock' ? openSheet.document : undefined;

  const isRearranged = documents.map(({ id }) => id).join() !== documentIds.join();
  const guard = useLeaveGuard(name !== DEFAULT_NAME || isRearranged, {
    title: 'Leave without merging?',
    message: 'The name and order that you chose will be lost.',
  });
  const nameProblem = describeNameProblem(name);
  const firstProtected = documents.find((document) => document.isProtected);
  const canMerge = documents.length >= 2 && !nameProblem && !documents.some(isDamaged);

  async function mergeSources() {
    const lockedDocument = documents.find(isLocked);
    if (lockedDocument) {
      setOpenSheet({ type: 'unlock', document: lockedDocument });
      return;
    }
    const merged = await signedWarning.run('Merging', documents, (task) =>
      mergeDocuments(library, { documents, name, keepsProtection }, task),
    );
    if (!merged) return;
    guard.allowLeave();
    showToast(`Merged ${formatCount(documents.length, 'PDF')}`);
    navigation.replace('Viewer', { documentId: merged.id });
  }

  return (
    <Screen
      layout="fill"
      header={<ScreenHeader title="Merge PDFs" subtitle={describeSize(sumDocuments(documents))} />}
      footer={<Button label="Merge" icon={Combine} disabled={!canMerge} onPress={mergeSources} />}
    >
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <TextField
          label="Name of the new PDF"
          value={name}
          error={nameProblem}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={setName}
        />
        <Text variant="metadata" color="textSecondary">
          {documents.length < 2
            ? 'Merging needs at least 2 PDFs.'
            : 'Hold a PDF and drag it to change the order.'}
        </Text>
        <Sortable.Grid
          data={documents}
          rowGap={spacing.sm}
          scrollableRef={scrollRef}
          activeItemScale={1.03}
          overDrag="vertical"
          onDragStart={() => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)}
          onOrderChange={() => void Haptics.selectionAsync()}
          onDragEnd={({ data }) => setDocuments(data)}
          renderItem={({ item: document, index }) => (
            <SourceRow
              document={document}
              index={index}
              isLocked={isLocked(document)}
              onUnlock={() => setOpenSheet({ type: 'unlock', document })}
              onShowOptions={() => setOpenSheet({ type: 'options', document })}
            />
          )}
        />
        {candidates.length > 0 && (
          <Button
            label="Add a PDF"
            icon={Plus}
            variant="secondary"
            onPress={() => setOpenSheet({ type: 'add' })}
          />
        )}
        {firstProtected && (
          <Card>
            <SwitchRow
              title="Keep it protected"
              subtitle={
                keepsProtection
                  ? `Opens with the password of “${firstProtected.name}”`
                  : 'Anyone with the new PDF can open it'
              }
              chip={{ icon: Lock, color: 'indigo' }}
              value={keepsProtection}
              onChange={setKeepsProtection}
            />
          </Card>
        )}
      </Animated.ScrollView>
      <AddSourceSheet
        isOpen={openSheet?.type === 'add'}
        onClose={closeSheet}
        candidates={candidates}
        onAdd={(document) => {
          closeSheet();
          setDocuments([...documents, document]);
        }}
      />
      <SourceOptionsSheet
        documents={documents}
        document={openSheet?.type === 'options' ? openSheet.document : undefined}
        onChange={setDocuments}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={unlockingDocument !== undefined}
        onClose={closeSheet}
        title="Unlock to merge"
        subtitle={unlockingDocument?.name}
        chip={{ icon: LockOpen, color: 'indigo' }}
      >
        {unlockingDocument && (
          <UnlockForm
            documentId={unlockingDocument.id}
            submitLabel="Unlock"
            onUnlocked={() => {
              markUnlocked(unlockingDocument);
              closeSheet();
            }}
          />
        )}
      </Sheet>
      <OperationSheet operation={operation} chip={{ icon: Combine, color: 'blue' }} />
      {signedWarning.sheet}
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.lg },
});
