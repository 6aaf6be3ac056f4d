import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Create: undefined;
  Files: undefined;
  Settings: undefined;
};

interface DocumentParams {
  documentId: string;
}

export interface InitialParagraph {
  text: string;
  headingLevel?: 1 | 2;
}

/** Text that opens in the Text Creator as a new draft. */
export interface InitialText {
  title: string;
  paragraphs: InitialParagraph[];
  origin: 'typed' | 'dictated';
  /** The protected document that the text came from: never autosave, and keep its password. */
  protectedDocumentId?: string;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TextCreator: { draftId?: string; initialText?: InitialText } | undefined;
  VoiceCreator: undefined;
  ImageCreator: undefined;
  Camera: undefined;
  ScanEditor: { imageId: string };
  Viewer: DocumentParams & { pageIndex?: number; query?: string; shouldRecognize?: boolean };
  OcrReview: DocumentParams;
  Highlight: DocumentParams;
  Sign: DocumentParams;
  SignaturePad: undefined;
  Signatures: undefined;
  FormFill: DocumentParams;
  Watermark: DocumentParams;
  PageOrganizer: DocumentParams;
  Merge: { documentIds: string[] };
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
