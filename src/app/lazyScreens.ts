import type { ComponentType } from 'react';

import type { ScreenProps, StackRoutes } from '../features/routes';

export type LazyRouteName = Exclude<keyof StackRoutes, 'Tabs'>;

type ScreenLoaders = { [Name in LazyRouteName]: () => ComponentType<ScreenProps<Name>> };

/** `require` defers each screen, and the PDF libraries behind it, until it is first opened. */
export const SCREEN_LOADERS: ScreenLoaders = {
  TextCreator: () => require('../features/text-creator/TextCreatorScreen').TextCreatorScreen,
  VoiceCreator: () => require('../features/voice-creator/VoiceCreatorScreen').VoiceCreatorScreen,
  ImageCreator: () => require('../features/image-creator/ImageCreatorScreen').ImageCreatorScreen,
  Camera: () => require('../features/image-creator/CameraScreen').CameraScreen,
  ScanEditor: () => require('../features/image-creator/ScanEditorScreen').ScanEditorScreen,
  Viewer: () => require('../features/viewer/ViewerScreen').ViewerScreen,
  OcrReview: () => require('../features/ocr-review/OcrReviewScreen').OcrReviewScreen,
  Highlight: () => require('../features/highlight/HighlightScreen').HighlightScreen,
  Sign: () => require('../features/signature/SignScreen').SignScreen,
  SignaturePad: () => require('../features/signature/SignaturePadScreen').SignaturePadScreen,
  Signatures: () => require('../features/signature/SignaturesScreen').SignaturesScreen,
  FormFill: () => require('../features/form-fill/FormFillScreen').FormFillScreen,
  Watermark: () => require('../features/watermark/WatermarkScreen').WatermarkScreen,
  PageOrganizer: () =>
    require('../features/page-organizer/PageOrganizerScreen').PageOrganizerScreen,
  Merge: () => require('../features/merge/MergeScreen').MergeScreen,
  Privacy: () => require('../features/settings/PrivacyScreen').PrivacyScreen,
  Licences: () => require('../features/settings/LicencesScreen').LicencesScreen,
};
