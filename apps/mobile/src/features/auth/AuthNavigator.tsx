import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { SignOutNotice } from '../../session/sessionManager';
import { createQueryClient } from '../../sync/rowCache';
import { useNavigationTheme } from '../../theme';
import type { AuthStackParamList } from './authRoutes';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator({ notice }: { notice: SignOutNotice | null }): ReactElement {
  const theme = useNavigationTheme();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} initialParams={{ notice }} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
