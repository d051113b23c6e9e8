import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { RiskConsentScreen } from '../screens/onboarding/RiskConsentScreen';
import { TraderProfileScreen } from '../screens/onboarding/TraderProfileScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import type { OnboardingStackParams } from './routes';

const Stack = createNativeStackNavigator<OnboardingStackParams>();

export function OnboardingStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="TraderProfile" component={TraderProfileScreen} />
      <Stack.Screen name="RiskConsent" component={RiskConsentScreen} />
    </Stack.Navigator>
  );
}
