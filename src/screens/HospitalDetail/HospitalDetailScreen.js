import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isBookable } from '../../../domain/booking';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { Footer } from '../../components/Footer';
import { HospitalGuard } from '../../components/hospitals/HospitalGuard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/theme';
import { AddressCard } from './AddressCard';
import { EmergencyRow } from './EmergencyRow';
import { HospitalSummaryCard } from './HospitalSummaryCard';
import { WeeklyHoursCard } from './WeeklyHoursCard';

function HospitalDetail({ hospital, distanceMeters, onBook }) {
  const { t } = useTranslation();
  const canBook = isBookable(hospital);
  return (
    <Screen header={<ScreenHeader title={t('hospitals.detailTitle')} />}>
      <ScrollBody isRefreshable>
        <HospitalSummaryCard hospital={hospital} distanceMeters={distanceMeters} />
        {!canBook && <Notice text={t('hospitals.notBookable')} />}
        <EmergencyRow />
        <WeeklyHoursCard hospital={hospital} />
        <AddressCard hospital={hospital} />
      </ScrollBody>
      {(canBook || hospital.phone) && (
        <Footer>
          <View style={styles.actions}>
            {hospital.phone && (
              <CallButton
                partner={hospital}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={canBook ? styles.callButton : styles.mainButton}
              />
            )}
            {canBook && (
              <Button
                label={t('hospitals.book')}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                onPress={onBook}
                style={styles.mainButton}
              />
            )}
          </View>
        </Footer>
      )}
    </Screen>
  );
}

export function HospitalDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { partnerId, distanceMeters } = route.params;
  return (
    <HospitalGuard partnerId={partnerId} title={t('hospitals.detailTitle')}>
      {(hospital) => (
        <HospitalDetail
          hospital={hospital}
          distanceMeters={distanceMeters}
          onBook={() => navigation.navigate('Booking', { partnerId })}
        />
      )}
    </HospitalGuard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  callButton: { paddingHorizontal: spacing.xl },
  mainButton: { flex: 1 },
});
