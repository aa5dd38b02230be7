import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { searchDiagnoses } from '../../../../domain/diagnosisSearch';
import { searchWhileComposing } from '../../../../domain/text';
import { Badge } from '../../../components/Badge';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { Footnote } from '../../../components/Footnote';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SearchField } from '../../../components/SearchField';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../styles/theme';
import { GradeGrid } from './GradeGrid';

export function GradePickerSheet({ grade, onSelect, onClose }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [query, setQuery] = useState('');
  const diagnoses = searchWhileComposing(searchDiagnoses, query);
  const isBrowsing = query.trim() === '';
  const guide = <Footnote>{t('injury.gradeGuide')}</Footnote>;

  function renderDiagnosis({ item }) {
    return (
      <ListRow
        title={item[language]}
        subtitle={item.assumesSurgery && t('injury.assumesSurgery')}
        trailing={<Badge label={t('common.grade', { grade: item.grade })} />}
        onPress={() => onSelect(item.grade)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {diagnoses.length === 0 && <Notice tone="neutral" text={t('injury.noDiagnosis')} />}
      {(isBrowsing || diagnoses.length === 0) && <GradeGrid grade={grade} onSelect={onSelect} />}
      {isBrowsing && guide}
      {grade !== null && isBrowsing && (
        <Button
          label={t('injury.clearGrade')}
          variant="text"
          isCompact
          onPress={() => onSelect(null)}
        />
      )}
    </View>
  );

  return (
    <BottomSheet
      isList
      title={t('injury.grade')}
      subtitle={t('injury.gradeScale')}
      onClose={onClose}
    >
      <SearchField label={t('injury.searchDiagnosis')} value={query} onChange={setQuery} />
      <FlatList
        data={diagnoses}
        keyExtractor={({ ko }) => ko}
        renderItem={renderDiagnosis}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListFooterComponent={isBrowsing ? null : guide}
        ListFooterComponentStyle={styles.footer}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
