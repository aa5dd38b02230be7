import { searchDiagnoses } from '../../domain/diagnosisSearch';
import { DIAGNOSES } from '../../domain/injuryGrades';
import { searchWhileComposing } from '../../domain/text';

test.each(['목', '경추 염좌', '경추염좌', '경추의 염좌 및 긴장', 'whiplash', 'Neck', '허리'])(
  '%j finds the grade 12 spine sprain first',
  (query) => {
    expect(searchDiagnoses(query)[0]).toMatchObject({
      grade: 12,
      en: expect.stringContaining('whiplash'),
    });
  },
);

test('"fracture" finds a diagnosis that says "broken"', () => {
  expect(searchDiagnoses('collarbone fracture')).toMatchObject([
    { grade: 7, assumesSurgery: true },
  ]);
});

test.each(['9', '9급', 'grade 9'])('%j lists only that grade', (query) => {
  expect(new Set(searchDiagnoses(query).map(({ grade }) => grade))).toEqual(new Set([9]));
});

test('an empty query lists every diagnosis', () => {
  expect(searchDiagnoses(' ')).toHaveLength(DIAGNOSES.length);
});

test.each(['겨', '경ㅊ', '경추 ㅇ', '경추 여', '경추 염조'])(
  'the half-typed %j still lists the spine sprain',
  (query) => {
    expect(searchWhileComposing(searchDiagnoses, query)).toContain(searchDiagnoses('whiplash')[0]);
  },
);
