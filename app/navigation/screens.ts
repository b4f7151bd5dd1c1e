// Every screen but the Camels list, which the app starts on.
import {lazyScreen} from './lazyScreen';

export const AddDevice = lazyScreen(() => import('../screens/AddDeviceScreen'));
export const CamelDetail = lazyScreen(
  () => import('../screens/CamelDetailScreen'),
);
export const CamelForm = lazyScreen(() => import('../screens/CamelFormScreen'));
export const ChangePassword = lazyScreen(
  () => import('../screens/ChangePasswordScreen'),
);
export const Compare = lazyScreen(() => import('../screens/CompareScreen'));
export const DeleteAccount = lazyScreen(
  () => import('../screens/DeleteAccountScreen'),
);
export const DeviceDetail = lazyScreen(
  () => import('../screens/DeviceDetailScreen'),
);
export const Devices = lazyScreen(() => import('../screens/DevicesScreen'));
export const FitDevice = lazyScreen(() => import('../screens/FitDeviceScreen'));
export const LiveRace = lazyScreen(() => import('../screens/LiveRaceScreen'));
export const Map = lazyScreen(() => import('../screens/MapScreen'));
export const NoteForm = lazyScreen(() => import('../screens/NoteFormScreen'));
export const PhoneSetup = lazyScreen(
  () => import('../screens/PhoneSetupScreen'),
);
export const QuickRun = lazyScreen(() => import('../screens/QuickRunScreen'));
export const Race = lazyScreen(() => import('../screens/RaceScreen'));
export const RaceBuilder = lazyScreen(
  () => import('../screens/RaceBuilderScreen'),
);
export const RaceResults = lazyScreen(
  () => import('../screens/RaceResultsScreen'),
);
export const Races = lazyScreen(() => import('../screens/RacesScreen'));
export const Ranking = lazyScreen(() => import('../screens/RankingScreen'));
export const Register = lazyScreen(() => import('../screens/RegisterScreen'));
export const Replay = lazyScreen(() => import('../screens/ReplayScreen'));
export const ResetPassword = lazyScreen(
  () => import('../screens/ResetPasswordScreen'),
);
export const RoundForm = lazyScreen(() => import('../screens/RoundFormScreen'));
export const RunPicker = lazyScreen(() => import('../screens/RunPickerScreen'));
export const Settings = lazyScreen(() => import('../screens/SettingsScreen'));
export const SignIn = lazyScreen(() => import('../screens/SignInScreen'));
export const Support = lazyScreen(() => import('../screens/SupportScreen'));
export const UnsentEdits = lazyScreen(
  () => import('../screens/UnsentEditsScreen'),
);
