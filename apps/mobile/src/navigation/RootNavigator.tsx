import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PasswordScreen } from '../features/account/PasswordScreen';
import { AssetDetailScreen } from '../features/assetDetail/AssetDetailScreen';
import { AssetFormScreen } from '../features/assetForm/AssetFormScreen';
import { AttachmentViewerScreen } from '../features/attachments/viewer/AttachmentViewerScreen';
import { NewFileViewerScreen } from '../features/attachments/viewer/NewFileViewerScreen';
import { CapturedItemFormScreen } from '../features/capture/CapturedItemFormScreen';
import { CaptureScreen } from '../features/capture/CaptureScreen';
import { EmailActivityScreen } from '../features/emailActivity/EmailActivityScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { MissingProofScreen } from '../features/export/MissingProofScreen';
import { ForwardingScreen } from '../features/forwarding/ForwardingScreen';
import { ConnectGmailScreen } from '../features/gmail/ConnectGmailScreen';
import { ImportDraftNavigator } from '../features/import/draft/ImportDraftNavigator';
import { ImportDoneScreen } from '../features/import/ImportDoneScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { RecapScreen } from '../features/recap/RecapScreen';
import { ReceiptFormScreen } from '../features/receiptForm/ReceiptFormScreen';
import { ReviewScreen } from '../features/review/ReviewScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { SpendingItemsScreen } from '../features/spending/SpendingItemsScreen';
import { SpendingScreen } from '../features/spending/SpendingScreen';
import { ValuationScreen } from '../features/valuation/ValuationScreen';
import { useNavigationTheme } from '../theme';
import { navigationRef } from './rootNavigation';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26, a swipe anywhere on the screen would go back, including a drag across a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
        <Stack.Screen
          name="AssetForm"
          component={AssetFormScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Valuation" component={ValuationScreen} />
        <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="AttachmentViewer" component={AttachmentViewerScreen} />
          <Stack.Screen name="NewFileViewer" component={NewFileViewerScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="CapturedItemForm" component={CapturedItemFormScreen} />
          <Stack.Screen name="ReceiptForm" component={ReceiptFormScreen} />
        </Stack.Group>
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Spending" component={SpendingScreen} />
        <Stack.Screen name="SpendingItems" component={SpendingItemsScreen} />
        <Stack.Screen name="ConnectGmail" component={ConnectGmailScreen} />
        <Stack.Screen name="Forwarding" component={ForwardingScreen} />
        <Stack.Screen name="EmailActivity" component={EmailActivityScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="ImportDraft" component={ImportDraftNavigator} />
        <Stack.Screen name="ImportDone" component={ImportDoneScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="MissingProof" component={MissingProofScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Recap" component={RecapScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
