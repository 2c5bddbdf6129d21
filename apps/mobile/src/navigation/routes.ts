import type {
  CalendarDate,
  ExportRequest,
  ExportScope,
  FileImport,
  ImportDraft,
  SpendingFilter,
  SpendingPeriod,
} from '@inventory/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AssetDraft } from '../features/assetForm/assetFormValues';
import type { Capture } from '../features/capture/extractFile';
import type { CaptureProgress } from '../features/capture/itemDraft';
import type { NewFile } from '../uploads';

export type TabParamList = {
  Home: undefined;
  Inventory: undefined;
  History: undefined;
  Settings: undefined;
};

/** The routes of a signed-in user. Parameters hold IDs, and a screen reads its rows with hooks. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AssetDetail: { assetId: string };
  /** Edits `assetId`, and also accepts it if `isReview` is true. Without `assetId`, adds an asset. */
  AssetForm:
    | { assetId: string; isReview?: boolean; focusedField?: 'room' }
    | { initialValues?: AssetDraft }
    | undefined;
  Valuation: { assetId: string };
  AttachmentViewer: { parentId: string; fileId: string };
  NewFileViewer: { file: NewFile };
  Capture: CaptureProgress | undefined;
  CapturedItemForm: { capture: Capture; progress: CaptureProgress };
  ReceiptForm: { capture: Capture };
  Review: undefined;
  Spending: undefined;
  SpendingItems: { period: SpendingPeriod; filter: SpendingFilter };
  ConnectGmail: undefined;
  Forwarding: undefined;
  EmailActivity: undefined;
  Import: undefined;
  ImportDraft: { draft: ImportDraft };
  ImportDone: { fileImport: FileImport };
  Export: Partial<Pick<ExportRequest, 'format' | 'scope' | 'lossDate'>> | undefined;
  MissingProof: { scope: ExportScope; date: CalendarDate };
  Password: undefined;
  Privacy: undefined;
  Recap: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
