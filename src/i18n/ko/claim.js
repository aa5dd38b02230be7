export const claim = {
  steps: { record: '기록', treatment: '치료', estimate: '계산', send: '전달' },
  deadlinesTitle: '챙겨야 할 기한',
  allPassed: '모든 기한이 지났어요',
  passed: '기한 지남',
  dueToday: '오늘까지',
  daysLeft_other: '{{count}}일 남음',
  noGrade: '12~14급은 더 이른 기한이 있어요. 상해급수를 선택하면 해당 여부를 알려 드려요.',
  countingNote: '기한을 놓치지 않도록 모두 사고 날짜부터 계산했어요.',
  deadlines: {
    medicalCertificate: {
      title: '진단서 제출 (4주)',
      instruction:
        '4주 넘게 치료받으려면 이날까지 보험사에 진단서를 내세요. 내지 않으면 지불보증이 끝나요.',
      dueIn_other: '진단서 제출까지 {{count}}일',
      dueToday: '진단서 제출은 오늘까지예요',
      dueOn: '{{date}}까지 진단서 제출',
      reminder: '{{date}} 이후에도 치료받으려면 필요해요.',
    },
    treatmentRecords: {
      title: '치료 자료 제출 (7주)',
      instruction:
        '8주 넘게 치료받으려면 이날까지 보험사에 치료 자료를 내세요. 그 뒤에 외부 기관이 심사해요.',
      dueIn_other: '치료 자료 제출까지 {{count}}일',
      dueToday: '치료 자료 제출은 오늘까지예요',
      dueOn: '{{date}}까지 치료 자료 제출',
      reminder: '8주 넘게 치료받으려면 {{date}}까지 내야 해요.',
    },
    claimExpiry: {
      title: '청구 기한 (3년)',
      instruction:
        '3년이 지나면 청구할 권리가 사라져요. 기한 전에 여유 있게 청구하거나 상담을 받으세요.',
      dueIn_other: '청구 기한까지 {{count}}일',
      dueToday: '청구 기한은 오늘까지예요',
      dueOn: '{{date}}까지 청구',
      reminder: '{{date}}까지 청구해야 해요.',
    },
  },
};
