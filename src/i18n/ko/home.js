export const home = {
  title: '내 사고',
  addAccident: '사고 추가',
  emptyTitle: '아직 등록한 사고가 없어요',
  emptyText: '사고와 부상 내용을 입력하면 예상 합의금을 바로 계산해 드려요.',
  addInjury: '부상 내용을 입력해 주세요',
  draft: '임시 저장 · 전송 대기 중',
  draftRefused: '임시 저장 · 확인이 필요해요',
  deletedElsewhere_other: '{{dates}} 사고가 다른 휴대폰에서 삭제되어 여기서도 지웠어요.',
  getHelp: '도움 받기',
  shortcuts: {
    Hospitals: '병원 찾기',
    RepairRental: '수리·렌트',
    Adjuster: '손해사정 상담',
    Requests: '내 요청',
  },
};
