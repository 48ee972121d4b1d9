import AccountDeletedScreen from '../screens/Auth/AccountDeletedScreen';
import FinishProfileScreen from '../screens/Auth/FinishProfileScreen';
import PasswordResetScreen from '../screens/Auth/PasswordResetScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import SignUpScreen from '../screens/Auth/SignUpScreen';
import DiagnosisScreen from '../screens/Diagnosis/DiagnosisScreen';
import ObservationScreen from '../screens/Diagnosis/ObservationScreen';
import DoseScreen from '../screens/Dose/DoseScreen';
import ExportScreen from '../screens/Export/ExportScreen';
import SprayRegisterScreen from '../screens/Operations/SprayRegisterScreen';
import PlotEditorScreen from '../screens/Plots/PlotEditorScreen';
import PlotImportScreen from '../screens/Plots/PlotImportScreen';
import ProductEditorScreen from '../screens/Products/ProductEditorScreen';
import ProductsScreen from '../screens/Products/ProductsScreen';
import ScanCaptureScreen from '../screens/Scans/ScanCaptureScreen';
import ScanResultScreen from '../screens/Scans/ScanResultScreen';
import SeasonScreen from '../screens/Season/SeasonScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import UnsentWorkScreen from '../screens/Settings/UnsentWorkScreen';
import SharingScreen from '../screens/Sharing/SharingScreen';
import SprayerEditorScreen from '../screens/Sprayers/SprayerEditorScreen';
import SprayersScreen from '../screens/Sprayers/SprayersScreen';
import TankSheetScreen from '../screens/TankSheet/TankSheetScreen';
import TrapsScreen from '../screens/Traps/TrapsScreen';
import HomeTabs from './HomeTabs';
import PlotTabs from './PlotTabs';

/** The screens of each session status, the opening one first, with their params. */
export const ROUTES = {
  signedOut: {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    PasswordReset: PasswordResetScreen, // { email }
  },
  needsProfile: {
    FinishProfile: FinishProfileScreen,
  },
  deleted: {
    AccountDeleted: AccountDeletedScreen,
  },
  signedIn: {
    Home: HomeTabs, // { screen? }, where `screen` names a tab
    PlotEditor: PlotEditorScreen, // { plotId? }
    PlotImport: PlotImportScreen,
    PlotDetail: PlotTabs, // { plotId, screen? }, where `screen` names a tab
    ScanCapture: ScanCaptureScreen, // { plotId }
    ScanResult: ScanResultScreen, // { plotId, scanId }
    Diagnosis: DiagnosisScreen, // { plotId }
    Observation: ObservationScreen, // { plotId, observationId }
    Dose: DoseScreen, // { plotId | plotIds, scanId?, target?, plannedFor?, startTime?, repeatOf? }
    TankSheet: TankSheetScreen, // { operationId, plotId? }
    Products: ProductsScreen,
    ProductEditor: ProductEditorScreen, // { productId? }
    Sprayers: SprayersScreen,
    SprayerEditor: SprayerEditorScreen, // { sprayerId? }
    Register: SprayRegisterScreen,
    Traps: TrapsScreen, // { plotId }
    Season: SeasonScreen, // { plotId }
    Export: ExportScreen, // { plotId?, everything? }
    Sharing: SharingScreen, // { tab? }
    Settings: SettingsScreen,
    UnsentWork: UnsentWorkScreen,
  },
};
