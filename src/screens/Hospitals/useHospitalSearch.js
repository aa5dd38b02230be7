import { useState } from 'react';
import { translateDepartmentQuery } from '../../../domain/departments';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePartnersQuery } from '../../hooks/usePartners';

const SEARCH_DEBOUNCE_MS = 300;

/** The search text, the care type filters and their results in `area`. */
export function useHospitalSearch(area) {
  const [searchText, setSearchText] = useState('');
  const [careTypes, setCareTypes] = useState([]);
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);

  const query = usePartnersQuery({
    type: 'hospital',
    area,
    searchQuery: translateDepartmentQuery(searchQuery) || undefined,
    ...Object.fromEntries(careTypes.map((careType) => [careType, true])),
  });

  return {
    query,
    searchText,
    setSearchText,
    careTypes,
    isFiltered: searchQuery !== '' || careTypes.length > 0,
    toggleCareType(careType) {
      setCareTypes(
        careTypes.includes(careType)
          ? careTypes.filter((selectedType) => selectedType !== careType)
          : [...careTypes, careType],
      );
    },
    clearFilters() {
      setSearchText('');
      setCareTypes([]);
    },
    /** After a failed page, only the Retry button fetches again. */
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
        query.fetchNextPage();
      }
    },
  };
}
