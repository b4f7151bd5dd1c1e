import type {RaceKind} from '@midmar/core';
import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = Record<
  'Camels' | 'Races' | 'Map' | 'Devices' | 'Settings',
  undefined
>;

/** One camel's run in one round. */
export interface RunRef {
  roundId: string;
  camelId: string;
}

export type StackRoutes = {
  SignIn: undefined;
  Register: {email: string};
  ResetPassword: {email: string};
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CamelDetail: {camelId: string};
  CamelForm: {camelId?: string};
  NoteForm: {camelId: string; noteId?: string; raceId?: string};
  Ranking: {distanceM?: number};
  AddDevice: {camelId?: string};
  DeviceDetail: {deviceId: string};
  FitDevice: {deviceId: string};
  PhoneSetup: {deviceId: string; secret: string};
  Race: {raceId: string};
  RaceBuilder: {raceId?: string; kind?: RaceKind};
  RoundForm: {raceId: string; roundId?: string};
  QuickRun: {camelId?: string};
  LiveRace: {raceId: string; roundId: string};
  RaceResults: {raceId: string; roundId: string; camelId?: string};
  Replay: {raceId: string; roundId: string};
  Compare: {runs: RunRef[]};
  RunPicker: {runs: RunRef[]; camelId?: string};
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Support: undefined;
  UnsentEdits: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

/** For navigating from outside any screen, as a tapped notification does. */
export const rootNavigator = createNavigationContainerRef<StackRoutes>();

export const Stack = createNativeStackNavigator<StackRoutes>();
type StackNavigator = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends StackNavigator {}
}
