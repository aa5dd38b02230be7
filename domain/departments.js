// The directory names departments in Korean only. The English names are model-written.
import { normalizeSearchText } from './text.js';

const MIN_PREFIX_LENGTH = 3;

// When an English prefix fits several departments, the earlier one wins.
const ENGLISH_NAMES = new Map([
  ['정형외과', 'Orthopedics'],
  ['신경외과', 'Neurosurgery'],
  ['재활의학과', 'Rehabilitation'],
  ['마취통증의학과', 'Pain medicine'],
  ['영상의학과', 'Radiology'],
  ['응급의학과', 'Emergency medicine'],
  ['신경과', 'Neurology'],
  ['외과', 'Surgery'],
  ['내과', 'Internal medicine'],
  ['가정의학과', 'Family medicine'],
  ['성형외과', 'Plastic surgery'],
  ['심장혈관흉부외과', 'Thoracic surgery'],
  ['정신건강의학과', 'Psychiatry'],
  ['소아청소년과', 'Pediatrics'],
  ['안과', 'Ophthalmology'],
  ['이비인후과', 'Ear, nose and throat'],
  ['피부과', 'Dermatology'],
  ['치과', 'Dentistry'],
  ['침구과', 'Acupuncture'],
  ['한방재활의학과', 'Korean rehabilitation'],
  ['한방내과', 'Korean internal medicine'],
]);

/** A department with no English name keeps its Korean one. */
export function formatDepartments(departments, language) {
  return departments
    .map((department) => (language === 'en' && ENGLISH_NAMES.get(department)) || department)
    .join(' · ');
}

/** Replaces the start of an English department name by its Korean name. Other queries are kept. */
export function translateDepartmentQuery(query) {
  const prefix = normalizeSearchText(query);
  if (prefix.length < MIN_PREFIX_LENGTH) return query;
  const match = [...ENGLISH_NAMES].find(([, name]) => normalizeSearchText(name).startsWith(prefix));
  return match?.[0] ?? query;
}
