import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from "@react-navigation/stack";
import {
  CompanyProfileScreen,
  OperatorReviewScreen,
  ProfileScreen,
  StoreDetailsScreen,
  TeamScreen,
} from "@/screens/account";
import {
  HistoryScreen,
  HomeScreen,
  InspectionDetailScreen,
  UploadsScreen,
  VehicleHistoryScreen,
} from "@/screens/history";
import {
  CodeScreen,
  JoinScreen,
  LocationRequestScreen,
  NameScreen,
  SignInScreen,
  WelcomeScreen,
} from "@/screens/onboarding";
import {
  CaptureScreen,
  DamageMarkerScreen,
  ExtrasScreen,
  FinishedScreen,
  ReadingsScreen,
  ReviewScreen,
  ScannerScreen,
  SinglePhotoScreen,
} from "@/screens/walkAround";
import { DoubleTapShield } from "@/components/ui";
import type { Routes } from "@/constants/routes";
import { turnFlashlightOff } from "@/hooks/useCamera";
import type { AccessState } from "./accessState";

const { Navigator, Group, Screen } = createStackNavigator<Routes>();

const EVERY_SCREEN: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  cardStyleInterpolator: CardStyleInterpolators.forHorizontalIOS,
};

// On these a sideways swipe belongs to the screen, and must never drop out of it.
const NO_BACK_SWIPE: StackNavigationOptions = { gestureEnabled: false };

const SCREENS: Record<AccessState, React.ReactNode> = {
  signedOut: (
    <>
      <Screen name="SignIn" component={SignInScreen} />
      <Screen name="Code" component={CodeScreen} />
    </>
  ),
  nameless: <Screen name="Name" component={NameScreen} />,
  operator: <Screen name="OperatorReview" component={OperatorReviewScreen} />,
  newcomer: (
    <>
      <Screen name="Welcome" component={WelcomeScreen} />
      <Screen name="Join" component={JoinScreen} />
    </>
  ),
  member: (
    <>
      <Screen name="Home" component={HomeScreen} listeners={{ focus: turnFlashlightOff }} />
      <Group screenOptions={NO_BACK_SWIPE}>
        <Screen name="Scanner" component={ScannerScreen} />
        <Screen name="Capture" component={CaptureScreen} />
        <Screen name="SinglePhoto" component={SinglePhotoScreen} />
        <Screen name="Readings" component={ReadingsScreen} />
        <Screen name="DamageMarker" component={DamageMarkerScreen} />
      </Group>
      <Screen name="Review" component={ReviewScreen} />
      <Screen name="Extras" component={ExtrasScreen} />
      <Screen name="Finished" component={FinishedScreen} />
      <Screen name="History" component={HistoryScreen} />
      <Screen name="VehicleHistory" component={VehicleHistoryScreen} />
      <Screen name="InspectionDetail" component={InspectionDetailScreen} />
      <Screen name="Team" component={TeamScreen} />
      <Screen name="StoreDetails" component={StoreDetailsScreen} />
      <Screen name="CompanyProfile" component={CompanyProfileScreen} />
    </>
  ),
};

export function RootStack({ accessState }: { accessState: AccessState }) {
  return (
    <>
      <Navigator screenOptions={EVERY_SCREEN}>
        {SCREENS[accessState]}
        {accessState !== "signedOut" && (
          <Group navigationKey={accessState}>
            <Screen name="Profile" component={ProfileScreen} />
            <Screen name="Uploads" component={UploadsScreen} />
            <Screen name="LocationRequest" component={LocationRequestScreen} />
          </Group>
        )}
      </Navigator>
      <DoubleTapShield />
    </>
  );
}
