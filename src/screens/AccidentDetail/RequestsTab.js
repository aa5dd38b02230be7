import { RequestList } from '../../components/requests/RequestList';

export function RequestsTab({ accident }) {
  return <RequestList accidentId={accident.id} />;
}
