import { useCameraPermissions } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';

import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../services/context';
import type { ScreenProps } from '../routes';
import { useAppStateChange } from '../useAppStateChange';
import { usePhotoPicker } from './usePhotoPicker';
import { Viewfinder } from './Viewfinder';

export function CameraScreen({ navigation }: ScreenProps<'Camera'>) {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [isUnavailable, setIsUnavailable] = useState(false);
  const { openSystemSettings } = useServices();
  const { pickPhotos, isPicking } = usePhotoPicker();

  // The user may come back from the system's settings with the permission granted.
  useAppStateChange('active', () => void refreshPermission());

  if (permission?.granted && !isUnavailable) {
    return <Viewfinder onClose={navigation.goBack} onUnavailable={() => setIsUnavailable(true)} />;
  }

  const choosePhotos = {
    label: 'Choose photos instead',
    icon: Images,
    onPress: () => void pickPhotos().then(() => navigation.isFocused() && navigation.goBack()),
  };

  function renderStatus() {
    if (isPicking) return <LoadingState label="Adding photos" />;
    if (!permission) return <LoadingState label="Starting the camera" />;
    return permission.granted ? (
      <EmptyState
        isError
        icon={CameraOff}
        title="The camera could not start"
        message="Another app may be using it."
        action={{ label: 'Try again', onPress: () => setIsUnavailable(false) }}
        secondaryAction={choosePhotos}
      />
    ) : (
      <EmptyState
        icon={CameraOff}
        title="Camera access is off"
        message="Allow the camera in Settings to photograph pages. Photos you take stay on this phone."
        action={{ label: 'Open Settings', onPress: openSystemSettings }}
        secondaryAction={choosePhotos}
      />
    );
  }

  return <Screen header={<ScreenHeader title="Camera" />}>{renderStatus()}</Screen>;
}
