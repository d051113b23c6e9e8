import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { MoversScreen } from '../screens/movers/MoversScreen';
import type { MoversStackParams } from './routes';

const Stack = createNativeStackNavigator<MoversStackParams>();

export function MoversStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Movers" component={MoversScreen} />
    </Stack.Navigator>
  );
}
