import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { GameSetup } from '@/game/createGame';
import type { GameMode } from '@/game/schema';

export type RouteParams = {
  Home: undefined;
  GameSetup: { mode: GameMode };
  /** With `setup`, "Use" creates that game. Without it, the roll is for the current game. */
  FirstPlayerRoll: { setup?: GameSetup };
  Table: undefined;
  History: { seatIndex: number };
  Settings: undefined;
  ReferenceSearch: undefined;
  CardDetail: { oracleId: string };
  /** With `term`, the glossary definition of that keyword precedes its rule. */
  RuleDetail: { ruleNumber: string } | { term: string };
  Share: { tab: 'show' | 'receive' };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Shows the Table directly above Home, dropping every other route. */
export function resetToTable(navigation: Pick<AppNavigation, 'reset'>): void {
  navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Table' }] });
}
