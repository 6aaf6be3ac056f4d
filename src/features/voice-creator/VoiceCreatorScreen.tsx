import { setStringAsync } from 'expo-clipboard';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showErrorToast, showToast } from '../../components/Toast';
import { useKeepAwakeWhile } from '../../documents/useKeepAwakeWhile';
import { useServices } from '../../services/context';
import { spacing } from '../../theme';
import { useAppNavigation } from '../routes';
import { useAppStateChange } from '../useAppStateChange';
import { DictationFailureSheet } from './DictationFailureSheet';
import { DictationLanguageSheet } from './DictationLanguageSheet';
import { createDictationSession, type SessionState } from './dictationSession';
import { getLocaleName } from './locales';
import { MicControl } from './MicControl';
import { getTranscriptText } from './transcript';
import { TranscriptCard } from './TranscriptCard';
import { useDictationLocale } from './useDictationLocale';
import { useTranscriptDraft } from './useTranscriptDraft';

const TITLE = 'Voice to PDF';

function getHint(status: SessionState['status'], hasTranscript: boolean): string {
  if (status === 'stopping') return 'Finishing…';
  if (hasTranscript) return 'Paused · tap to carry on';
  return status === 'finished' ? 'Nothing was heard · tap to try again' : 'Tap to start';
}

function DictationScreen() {
  const navigation = useAppNavigation();
  const { dictation } = useServices();
  const locales = useDictationLocale();
  const [session] = useState(() => createDictationSession(dictation));
  const { status, transcript, failure } = useStore(session.store);
  const { draftId, saveDraft } = useTranscriptDraft(session);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const text = getTranscriptText(transcript);
  const hasTranscript = text !== '';
  const isListening = status === 'listening';
  const isBusy = isListening || status === 'stopping';
  const localeName = getLocaleName(locales.locale);

  function openEditor() {
    if (!hasTranscript) return navigation.replace('TextCreator');
    saveDraft(text).then(
      () => navigation.replace('TextCreator', { draftId }),
      // The Text Creator reports a draft that cannot be stored, and asks before it is left.
      () =>
        navigation.replace('TextCreator', {
          initialText: { title: '', paragraphs: [{ text }], origin: 'dictated' },
        }),
    );
  }
  const handleFinish = useEffectEvent(() => hasTranscript && openEditor());

  useKeepAwakeWhile(isListening);
  useEffect(() => session.connect(), [session]);
  useEffect(() => {
    if (status === 'finished') handleFinish();
  }, [status]);
  useAppStateChange('background', () => session.pause());

  const editAction = hasTranscript && !isBusy ? { label: 'Edit', onPress: openEditor } : undefined;
  return (
    <Screen
      header={
        <ScreenHeader title={TITLE} subtitle="Recognised on this phone" action={editAction} />
      }
    >
      <View style={styles.options}>
        <Button
          label={localeName}
          accessibilityLabel={`Language, ${localeName}`}
          variant="secondary"
          size="small"
          icon={Languages}
          trailingIcon={ChevronDown}
          disabled={isBusy}
          onPress={() => setIsLanguageSheetOpen(true)}
          style={styles.language}
        />
        {hasTranscript && (
          <Button
            label="Copy"
            variant="plain"
            size="small"
            icon={Copy}
            onPress={() => setStringAsync(text).then(() => showToast('Copied'), showErrorToast)}
          />
        )}
      </View>
      <TranscriptCard
        transcript={transcript}
        placeholder={
          isListening
            ? 'Start speaking…'
            : 'Your words appear here as you speak. You can edit them afterwards.'
        }
      />
      <MicControl
        isListening={isListening}
        hint={getHint(status, hasTranscript)}
        disabled={status === 'stopping' || !locales.supportedLocales}
        onPress={() => session.toggle(locales.locale)}
      />
      <DictationLanguageSheet
        locales={locales}
        isOpen={isLanguageSheetOpen}
        onClose={() => setIsLanguageSheetOpen(false)}
      />
      <DictationFailureSheet
        failure={failure}
        locales={locales}
        hasTranscript={hasTranscript}
        onStart={session.start}
        onType={openEditor}
        onClose={session.clearFailure}
      />
    </Screen>
  );
}

export function VoiceCreatorScreen() {
  const navigation = useAppNavigation();
  const { dictation } = useServices();
  if (dictation.isSupported()) return <DictationScreen />;
  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <EmptyState
        icon={MicOff}
        title="This phone cannot dictate offline"
        message="Sheaf never sends your speech to a server, and offline dictation needs Android 13 or later with on-device speech recognition."
        action={{ label: 'Type instead', onPress: () => navigation.replace('TextCreator') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  language: { flexShrink: 1 },
});
