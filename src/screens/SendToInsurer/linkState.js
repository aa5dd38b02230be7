import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link-2';
import LinkOff from 'lucide-react-native/icons/link-2-off';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { getShareStatus } from '../../../domain/settlementRequest';

export const LINK_STATE_STYLES = {
  created: { icon: Link, tone: 'info' },
  opened: { icon: MailOpen, tone: 'success' },
  revoked: { icon: LinkOff, tone: 'danger' },
  expired: { icon: Clock, tone: 'neutral' },
};

/** @returns {keyof typeof LINK_STATE_STYLES} The share's status, with 'active' split by `viewedAt`. */
export function getLinkState(share) {
  const status = getShareStatus(share);
  if (status !== 'active') return status;
  return share.viewedAt ? 'opened' : 'created';
}
