import Plus from 'lucide-react-native/icons/plus';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/Toast';
import { formatFullDate } from '../../core/format';
import { useLibrary, useSignatures } from '../../documents/hooks';
import type { Signature } from '../../documents/model';
import { fixedColors, spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { getInk, InkView } from './InkView';

interface SignatureCardProps {
  signature: Signature;
  /** Starts at 1. */
  position: number;
  onDelete: () => void;
}

function SignatureCard({ signature, position, onDelete }: SignatureCardProps) {
  return (
    <Card hasDividers>
      <View accessible role="img" accessibilityLabel={`Signature ${position}`} style={styles.paper}>
        <InkView ink={getInk(signature.strokes)} color={signature.colour} />
      </View>
      <View style={styles.details}>
        <Text variant="metadata" color="textSecondary" style={styles.date}>
          Drawn {formatFullDate(signature.createdAt)}
        </Text>
        <IconButton
          icon={Trash2}
          variant="danger"
          accessibilityLabel={`Delete signature ${position}`}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

export function SignaturesScreen({ navigation }: ScreenProps<'Signatures'>) {
  const library = useLibrary();
  const signatures = useSignatures();
  const [pendingDeletionId, setPendingDeletionId] = useState<string | null>(null);
  const isEmpty = signatures.length === 0;
  const drawAction = {
    label: 'Draw a signature',
    icon: Plus,
    onPress: () => navigation.navigate('SignaturePad'),
  };

  function deleteSignature() {
    if (pendingDeletionId === null) return;
    setPendingDeletionId(null);
    library.signatures
      .delete(pendingDeletionId)
      .then(() => showToast('Signature deleted'), showErrorToast);
  }

  return (
    <Screen
      layout={isEmpty ? 'padded' : 'scroll'}
      header={<ScreenHeader title="Saved signatures" subtitle="Kept only on this phone" />}
      footer={!isEmpty && <Button {...drawAction} />}
    >
      {isEmpty && (
        <EmptyState
          icon={SignatureIcon}
          title="No signatures yet"
          message="Draw yours once, then add it to any PDF with the Sign tool."
          action={drawAction}
        />
      )}
      {signatures.map((signature, index) => (
        <SignatureCard
          key={signature.id}
          signature={signature}
          position={index + 1}
          onDelete={() => setPendingDeletionId(signature.id)}
        />
      ))}
      <ConfirmSheet
        isOpen={pendingDeletionId !== null}
        title="Delete this signature?"
        chip={{ icon: Trash2, color: 'red' }}
        message="PDFs that you have already signed keep it."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteSignature}
        onClose={() => setPendingDeletionId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  paper: { height: 132, padding: spacing.xl, backgroundColor: fixedColors.paper },
  details: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, padding: spacing.xs },
  date: { flex: 1 },
});
