import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/Toast';
import { updateSettings } from '../../documents/settings';
import { useServices } from '../../services/context';
import type { DictationFailure } from '../../services/dictation';
import { getLocaleName } from './locales';
import type { DictationLocale } from './useDictationLocale';

interface DictationFailureSheetProps {
  failure: DictationFailure | undefined;
  locales: DictationLocale;
  hasTranscript: boolean;
  onStart: (locale: string) => void;
  onType: () => void;
  onClose: () => void;
}

function LanguageRemedies({ locales, onStart, onClose }: DictationFailureSheetProps) {
  const { dictation } = useServices();
  const { locale, deviceLocale } = locales;
  const { downloadModel } = dictation;
  const [isDeviceLocaleAvailable, setIsDeviceLocaleAvailable] = useState(false);
  const [isDownloading, setIsDownloading] = useState(false);

  useEffect(() => {
    if (deviceLocale === locale) return;
    dictation.isOfflineAvailable(deviceLocale).then(setIsDeviceLocaleAvailable, showErrorToast);
  }, [dictation, deviceLocale, locale]);

  async function requestDownload() {
    setIsDownloading(true);
    try {
      const isInstalled = (await downloadModel?.(locale)) === 'installed';
      showToast(
        isInstalled ? `${getLocaleName(locale)} is ready` : 'Try again once it has downloaded',
      );
      onClose();
    } catch {
      showToast('The download failed. Check your connection and try again.', 'error');
      setIsDownloading(false);
    }
  }

  function switchToDeviceLocale() {
    updateSettings({ dictationLocale: null });
    onStart(deviceLocale);
  }

  return (
    <>
      <Text color="textSecondary">
        Sheaf only listens on this phone, so your speech never goes to a server.{' '}
        {downloadModel
          ? 'Your phone can download the language once, then use it offline.'
          : 'Turn on Dictation and add the language in your phone’s keyboard settings, then try again.'}
      </Text>
      {isDeviceLocaleAvailable && (
        <Button label={`Use ${getLocaleName(deviceLocale)}`} onPress={switchToDeviceLocale} />
      )}
      {downloadModel && (
        <Button
          label={isDownloading ? 'Downloading…' : `Download ${getLocaleName(locale)}`}
          icon={Download}
          variant={isDeviceLocaleAvailable ? 'secondary' : 'primary'}
          disabled={isDownloading}
          onPress={() => void requestDownload()}
        />
      )}
    </>
  );
}

function PermissionRemedies() {
  const { openSystemSettings } = useServices();
  return (
    <>
      <Text color="textSecondary">
        To dictate, allow Sheaf to use the microphone in Settings. Your speech is turned into text
        on this phone and is never uploaded.
      </Text>
      <Button label="Open Settings" onPress={openSystemSettings} />
    </>
  );
}

function RetryRemedies({ locales, hasTranscript, onStart }: DictationFailureSheetProps) {
  return (
    <>
      <Text color="textSecondary">
        A call or another app may be using the microphone.
        {hasTranscript && ' Everything you said so far is kept.'}
      </Text>
      <Button
        label={hasTranscript ? 'Carry on' : 'Try again'}
        onPress={() => onStart(locales.locale)}
      />
    </>
  );
}

/** Explains why dictation stopped or could not start, and always offers typing. */
export function DictationFailureSheet(props: DictationFailureSheetProps) {
  const { failure, locales, hasTranscript, onType, onClose } = props;
  const { title, icon, Remedies } = {
    permissionDenied: {
      title: 'Microphone access is off',
      icon: MicOff,
      Remedies: PermissionRemedies,
    },
    languageUnavailable: {
      title: `${getLocaleName(locales.locale)} is not available offline`,
      icon: Languages,
      Remedies: LanguageRemedies,
    },
    microphoneUnavailable: {
      title: 'The microphone is busy',
      icon: MicOff,
      Remedies: RetryRemedies,
    },
    interrupted: { title: 'Dictation was interrupted', icon: MicOff, Remedies: RetryRemedies },
  }[failure ?? 'interrupted'];
  return (
    <Sheet
      isOpen={failure !== undefined}
      title={title}
      chip={{ icon, color: 'pink' }}
      onClose={onClose}
    >
      <Remedies {...props} />
      <Button
        label={hasTranscript ? 'Edit the text' : 'Type instead'}
        variant="secondary"
        onPress={onType}
      />
    </Sheet>
  );
}
