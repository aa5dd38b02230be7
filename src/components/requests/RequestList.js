import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isRequestOpen } from '../../../domain/requestStatus';
import { useAccidents } from '../../hooks/useAccidents';
import { useAccidentText } from '../../hooks/useAccidentText';
import { useRequestsQuery } from '../../hooks/useRequests';
import { spacing } from '../../styles/theme';
import { Heading } from '../AppText';
import { EmptyState } from '../EmptyState';
import { ListBody, ScrollBody } from '../ScrollBody';
import { Section } from '../Section';
import { RequestCard } from './RequestCard';
import { RefreshFailureNotice, RequestsPlaceholder } from './RequestQueryStates';
import { RequestShortcuts } from './RequestShortcuts';

function createSectionRows(headingKey, requests) {
  if (requests.length === 0) return [];
  return [{ key: headingKey }, ...requests.map((request) => ({ key: request.id, request }))];
}

/** The body that lists all requests, or only those of `accidentId`. */
export function RequestList({ accidentId }) {
  const { t } = useTranslation();
  const query = useRequestsQuery();
  const accidents = useAccidents();
  const { formatTitle } = useAccidentText();

  const requests = query.data?.filter((item) => !accidentId || item.accidentId === accidentId);
  if (!requests) return <RequestsPlaceholder query={query} />;

  if (requests.length === 0) {
    return (
      <ScrollBody isRefreshable>
        <RefreshFailureNotice query={query} />
        <EmptyState
          icon={ClipboardList}
          title={t(accidentId ? 'requests.list.accidentEmptyTitle' : 'requests.list.emptyTitle')}
          text={t('requests.list.emptyText')}
        />
        <RequestShortcuts accidentId={accidentId} />
      </ScrollBody>
    );
  }

  const closedRequests = requests.filter((request) => !isRequestOpen(request));
  const rows = [
    ...createSectionRows('requests.list.open', requests.filter(isRequestOpen)),
    ...createSectionRows('requests.list.closed', closedRequests),
  ];
  const hasSeveralAccidents = !accidentId && accidents.length > 1;

  function renderRow({ item: { key, request }, index }) {
    if (!request) return <Heading style={index > 0 && styles.laterHeading}>{t(key)}</Heading>;
    const accident = hasSeveralAccidents && accidents.find(({ id }) => id === request.accidentId);
    return <RequestCard request={request} caption={accident && formatTitle(accident)} />;
  }

  return (
    <ListBody
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={query.isError ? <RefreshFailureNotice query={query} /> : null}
      ListFooterComponent={
        <Section title={t('requests.list.newRequest')}>
          <RequestShortcuts accidentId={accidentId} />
        </Section>
      }
    />
  );
}

const styles = StyleSheet.create({
  laterHeading: { marginTop: spacing.sm },
});
