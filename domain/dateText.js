import { toKoreaDateTime } from './koreaTime.js';

const KOREAN_WEEKDAYS = ['월', '화', '수', '목', '금', '토', '일'];

const PATTERNS = {
  date: { en: 'd LLL yyyy', ko: 'yyyy년 M월 d일' },
  monthDay: { en: 'd LLL', ko: 'M월 d일' },
  yearMonth: { en: 'LLLL yyyy', ko: 'yyyy년 M월' },
  weekdayDate: { en: 'ccc d LLL', ko: 'M월 d일 (ccc)' },
  weekdayDateTime: { en: 'ccc d LLL, HH:mm', ko: 'M월 d일 (ccc) HH:mm' },
  dateTime: { en: 'd LLL yyyy, HH:mm', ko: 'yyyy년 M월 d일 HH:mm' },
  weekday: { en: 'ccc', ko: 'ccc' },
  time: { en: 'HH:mm', ko: 'HH:mm' },
};

/**
 * Formats a date or an instant in Korean time. Luxon has English names built in, so the result
 * does not depend on the runtime's Intl data.
 * @param {keyof typeof PATTERNS} style
 */
export function formatDate(value, language, style = 'date') {
  const dateTime = toKoreaDateTime(value).setLocale('en-US');
  const pattern = PATTERNS[style][language];
  return dateTime.toFormat(
    language === 'ko' ? pattern.replace('ccc', KOREAN_WEEKDAYS[dateTime.weekday - 1]) : pattern,
  );
}
