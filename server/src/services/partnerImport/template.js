import Papa from 'papaparse';
import { PARTNER_FIELDS } from '../partnerFields.js';

// Without a byte order mark, Excel opens a CSV file in the system's legacy encoding.
export const TEMPLATE_CSV = `${Papa.BYTE_ORDER_MARK}${PARTNER_FIELDS.join(',')}\r\n`;
