import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '../screens/AboutScreen';
import { ChangeLinkScreen } from '../screens/ChangeLinkScreen';
import { CompareSnapshotScreen } from '../screens/CompareSnapshotScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { FindDevicesScreen } from '../screens/FindDevicesScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { ListenScreen } from '../screens/ListenScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditorScreen';
import { QuickMessageEditorScreen } from '../screens/QuickMessageEditorScreen';
import { QuickResultScreen } from '../screens/QuickResultScreen';
import { RecognitionScreen } from '../screens/RecognitionScreen';
import { RecordingEventScreen } from '../screens/RecordingEventScreen';
import { RecordingScreen } from '../screens/RecordingScreen';
import { RecordingsScreen } from '../screens/RecordingsScreen';
import { RegisterEditorScreen } from '../screens/RegisterEditorScreen';
import { RegisterScreen } from '../screens/RegisterScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ScanRegistersScreen } from '../screens/ScanRegistersScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShowAsScreen } from '../screens/ShowAsScreen';
import { SlavePickerScreen } from '../screens/SlavePickerScreen';
import { SlaveScreen } from '../screens/SlaveScreen';
import { SnapshotsScreen } from '../screens/SnapshotsScreen';
import { TemplatesScreen } from '../screens/TemplatesScreen';
import { Tabs } from './Tabs';

/** Each screen declares its own parameters with StaticScreenProps, and draws its own header. */
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    About: AboutScreen,
    ChangeLink: ChangeLinkScreen,
    CompareSnapshot: CompareSnapshotScreen,
    Events: EventsScreen,
    FindDevices: FindDevicesScreen,
    Import: ImportScreen,
    Listen: ListenScreen,
    ProfileEditor: ProfileEditorScreen,
    QuickMessageEditor: QuickMessageEditorScreen,
    QuickResult: QuickResultScreen,
    Recognition: RecognitionScreen,
    Recording: RecordingScreen,
    RecordingEvent: RecordingEventScreen,
    Recordings: RecordingsScreen,
    Register: RegisterScreen,
    RegisterEditor: RegisterEditorScreen,
    Report: ReportScreen,
    ScanRegisters: ScanRegistersScreen,
    Settings: SettingsScreen,
    ShowAs: ShowAsScreen,
    Slave: SlaveScreen,
    SlavePicker: SlavePickerScreen,
    Snapshots: SnapshotsScreen,
    Templates: TemplatesScreen,
  },
});

export const Navigation = createStaticNavigation(RootStack);

type RootStackType = typeof RootStack;

declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merging types useNavigation.
  interface RootNavigator extends RootStackType {}
}
