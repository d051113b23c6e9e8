import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { MoreScreen } from '../screens/more/MoreScreen';
import type { MoreStackParams } from './routes';

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="More" component={MoreScreen} />
    </Stack.Navigator>
  );
}
