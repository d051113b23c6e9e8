import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { GlossaryScreen } from '../screens/more/GlossaryScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PrivacyScreen } from '../screens/more/PrivacyScreen';
import { RiskNoticeScreen } from '../screens/more/RiskNoticeScreen';
import type { MoreStackParams } from './routes';

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="RiskNotice" component={RiskNoticeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
