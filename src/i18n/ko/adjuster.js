export const adjuster = {
  title: '손해사정사 상담',
  freeTitle: '상담은 무료예요',
  freeText:
    '독립 손해사정사가 내 사고를 함께 살펴봐요. 상담 뒤에 일을 맡기면 비용이 들고, 맡길지는 직접 정하면 돼요.',
  choose: '누구와 상담할까요?',
  any: '누구든 괜찮아요',
  anyText: '운영팀이 손해사정사를 연결해 드려요',
  showMore: '손해사정사 더 보기',
  needsRegion: '손해사정사를 직접 고르려면 지역을 선택해 주세요.',
  noneListed:
    '이 지역에는 아직 등록된 손해사정사가 없어요. 그대로 신청하면 운영팀이 연결해 드려요.',
  loadFailed: '손해사정사 목록을 불러오지 못했어요',
  consultation: '상담 내용',
  contactTime: '통화하기 좋은 시간',
  note: '궁금한 점',
  notePlaceholder: '예: 아직 치료 중인데 제시받은 합의금이 적은 것 같아요.',
};
