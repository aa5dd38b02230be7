import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getShareStatus } from '../../../domain/settlementRequest';
import { SecondaryText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { DividedList } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing } from '../../styles/theme';
import { getLinkState, LINK_STATE_STYLES } from './linkState';
import { RevokeSheet } from './RevokeSheet';

function ActiveLinkActions({ share, onReplace }) {
  const { t } = useTranslation();
  const { copyText } = useDeviceActions();
  const [isRevokeOpen, setIsRevokeOpen] = useState(false);
  return (
    <View style={styles.actions}>
      <View style={styles.urlBox}>
        <SecondaryText numberOfLines={1} style={styles.url}>
          {share.url}
        </SecondaryText>
        <Button
          label={t('share.copy')}
          icon={Copy}
          variant="text"
          isCompact
          onPress={() => copyText(share.url)}
        />
      </View>
      <ButtonRow>
        <Button label={t('share.replace')} variant="text" isCompact onPress={onReplace} />
        <Button
          label={t('share.revoke')}
          variant="dangerText"
          isCompact
          onPress={() => setIsRevokeOpen(true)}
        />
      </ButtonRow>
      {isRevokeOpen && <RevokeSheet share={share} onClose={() => setIsRevokeOpen(false)} />}
    </View>
  );
}

export function LinkCard({ share, onReplace }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const state = getLinkState(share);
  const formatInstant = (instant) => formatDate(instant, 'dateTime');
  return (
    <Card isList>
      <DividedList>
        <ListRow
          {...LINK_STATE_STYLES[state]}
          title={t(`share.states.${state}.title`)}
          subtitle={t(`share.states.${state}.text`)}
        />
        <DetailRow label={t('share.createdAt')} value={formatInstant(share.createdAt)} />
        <DetailRow
          label={t('share.viewedAt')}
          value={share.viewedAt ? formatInstant(share.viewedAt) : t('share.notViewed')}
        />
        {state !== 'revoked' && (
          <DetailRow label={t('share.expiresAt')} value={formatInstant(share.expiresAt)} />
        )}
      </DividedList>
      {getShareStatus(share) === 'active' && (
        <ActiveLinkActions share={share} onReplace={onReplace} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  urlBox: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  url: { flex: 1 },
});
