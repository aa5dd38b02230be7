import BookOpen from 'lucide-react-native/icons/book-open';
import Contact from 'lucide-react-native/icons/contact';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/contact';
import { SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { useAdapters } from '../../hooks/useServices';
import { useUser } from '../../hooks/useUser';
import { colors } from '../../styles/theme';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LanguageSetting } from './LanguageSetting';
import { LocationSetting } from './LocationSetting';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { email, phone, name, contactPhone } = useUser();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const contactText = [name, contactPhone && formatPhone(contactPhone)].filter(Boolean).join(' · ');

  return (
    <Screen header={<ScreenHeader isRoot title={t('common.tabs.Settings')} />}>
      <ScrollBody>
        <Card isList>
          <DividedList>
            <ListRow
              icon={UserRound}
              title={email ?? formatPhone(phone)}
              subtitle={t('settings.signedInAs')}
            />
            <ListRow
              icon={Contact}
              title={t('settings.profile')}
              subtitle={contactText || t('settings.profileEmpty')}
              onPress={() => navigation.navigate('Profile')}
            />
          </DividedList>
        </Card>
        <Card isList>
          <DividedList>
            <LanguageSetting />
            <LocationSetting />
          </DividedList>
        </Card>
        <Card isList>
          <DividedList>
            <ListRow
              icon={ShieldCheck}
              title={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon={BookOpen}
              title={t('settings.credits')}
              onPress={() => navigation.navigate('Credits')}
            />
          </DividedList>
        </Card>
        <Card isList>
          <DividedList>
            <ListRow
              icon={LogOut}
              tone="neutral"
              title={t('settings.signOut')}
              onPress={() => setOpenSheet('signOut')}
            />
            <ListRow
              icon={Trash2}
              tone="danger"
              title={t('settings.deleteAccount')}
              titleColor={colors.danger}
              onPress={() => setOpenSheet('deleteAccount')}
            />
          </DividedList>
        </Card>
        <SecondaryText variant="caption" isCentered>
          {t('settings.version', { version: device.appVersion })}
        </SecondaryText>
      </ScrollBody>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
