import { createStackNavigator } from '@react-navigation/stack';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useRequestUpdates } from '../hooks/useRequestUpdates';
import { AccidentDetailScreen } from '../screens/AccidentDetail/AccidentDetailScreen';
import { AccidentFormScreen } from '../screens/AccidentForm/AccidentFormScreen';
import { AdjusterScreen } from '../screens/Adjuster/AdjusterScreen';
import { BookingScreen } from '../screens/Booking/BookingScreen';
import { CreditsScreen } from '../screens/Credits/CreditsScreen';
import { DeadlinesScreen } from '../screens/Deadlines/DeadlinesScreen';
import { HospitalDetailScreen } from '../screens/HospitalDetail/HospitalDetailScreen';
import { OfferCheckScreen } from '../screens/OfferCheck/OfferCheckScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { RepairRentalScreen } from '../screens/RepairRental/RepairRentalScreen';
import { RequestDetailScreen } from '../screens/RequestDetail/RequestDetailScreen';
import { SendToInsurerScreen } from '../screens/SendToInsurer/SendToInsurerScreen';
import { MainTabs } from './MainTabs';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export function SignedInStack() {
  useBackgroundSync();
  useRequestUpdates();

  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="AccidentForm" component={AccidentFormScreen} />
      <Stack.Screen name="AccidentDetail" component={AccidentDetailScreen} />
      <Stack.Screen name="OfferCheck" component={OfferCheckScreen} />
      <Stack.Screen name="Deadlines" component={DeadlinesScreen} />
      <Stack.Screen name="SendToInsurer" component={SendToInsurerScreen} />
      <Stack.Screen name="HospitalDetail" component={HospitalDetailScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="RepairRental" component={RepairRentalScreen} />
      <Stack.Screen name="Adjuster" component={AdjusterScreen} />
      <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
