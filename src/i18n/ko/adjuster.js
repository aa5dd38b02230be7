export const adjuster = {
  title: '손해사정 상담',
  freeTitle: '상담은 무료예요',
  freeText:
    '독립 손해사정사에게 물어보세요. 상담 뒤에 일을 맡기는 건 선택이고, 그때는 비용이 들어요.',
  choose: '누구와 상담할까요?',
  any: '누구든 괜찮아요',
  anyText: '운영팀이 손해사정사를 연결해 드려요',
  showMore: '손해사정사 더 보기',
  needsRegion: '손해사정사를 직접 고르려면 지역을 선택해 주세요.',
  noneListed:
    '이 지역에는 아직 등록된 손해사정사가 없어요. 그대로 신청하면 운영팀이 연결해 드려요.',
  loadFailed: '손해사정사 목록을 불러오지 못했어요',
  consultation: '상담 신청',
  contactTime: '통화하기 좋은 시간',
  notePlaceholder: '예: 아직 치료 중인데 제시받은 합의금이 적은 것 같아요.',
};
