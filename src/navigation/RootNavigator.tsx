import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CardDetailScreen } from '@/screens/CardDetailScreen';
import { FirstPlayerRollScreen } from '@/screens/FirstPlayerRollScreen';
import { GameSetupScreen } from '@/screens/GameSetupScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { ReferenceSearchScreen } from '@/screens/ReferenceSearchScreen';
import { RuleDetailScreen } from '@/screens/RuleDetailScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ShareScreen } from '@/screens/ShareScreen';
import { TableScreen } from '@/screens/TableScreen';

import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator() {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Tallyheart' }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="GameSetup" component={GameSetupScreen} />
        <Stack.Screen name="FirstPlayerRoll" component={FirstPlayerRollScreen} />
        <Stack.Screen
          name="Table"
          component={TableScreen}
          options={{ gestureEnabled: false, animation: 'fade' }}
        />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="ReferenceSearch" component={ReferenceSearchScreen} />
        <Stack.Screen name="CardDetail" component={CardDetailScreen} />
        <Stack.Screen name="RuleDetail" component={RuleDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
