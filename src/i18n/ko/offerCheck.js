export const offerCheck = {
  title: '보험사 제시액 따져보기',
  lowFigure: '낮게 본 금액',
  estimate: '내 예상 합의금',
  offer: '보험사 제시액',
  offerPin: '제시액',
  gap: '보험사는 최대 {{amount}} 적게 계산할 수 있어요',
  noGap: '보험사 방식으로 계산해도 금액이 같아요',
  noOffer: '제시액을 입력하면 어디쯤인지 보여 드려요.',
  positions: {
    below: {
      title: '제시액이 낮게 본 금액보다 {{fromLowFigure}} 적어요',
      text: '예상 합의금과는 {{fromEstimate}} 차이가 나요. 아래 사유만으로는 다 설명되지 않아요.',
    },
    inside: {
      title: '제시액이 예상 합의금보다 {{fromEstimate}} 적어요',
      text: '범위 안에 있고, 낮게 본 금액과는 {{fromLowFigure}} 차이가 나요.',
    },
    equal: {
      title: '제시액이 예상 합의금과 같아요',
      text: '계산에 없는 항목이 포함됐는지는 따로 확인해 보세요.',
    },
    above: {
      title: '제시액이 예상 합의금보다 {{fromEstimate}} 많아요',
      text: '후유장해처럼 계산에 없는 항목이 들어 있을 수 있어요.',
    },
  },
  offerAmount: '보험사 제시액',
  offerAmountHint: '담당자가 제안한 합의금이에요.',
  paidTreatmentAmount: '지금까지 나온 치료비',
  paidTreatmentAmountHint: '보험사가 병원에 낸 금액이에요. 담당자에게 물어보면 알 수 있어요.',
  privateNote:
    '입력하면 바로 저장되고 나만 볼 수 있어요. 링크, 표본, 업체 어디에도 전달하지 않아요.',
  groundsTitle: '보험사가 적게 계산하는 이유',
  noGrounds: '흔한 감액 사유 중에 해당하는 것이 없어요.',
  doesNotApply: '나는 해당 없어요',
  notCounted: '반영 안 함',
  grounds: {
    minMonthlyIncome: {
      title: '실제 급여만 인정',
      reason: '직장인은 일용근로자 임금보다 적더라도 증명된 급여로 계산해요.',
      evidence: '준비할 자료: 수당이 포함된 최근 3개월 급여명세서',
    },
    noIncome: {
      title: '소득이 없으면 휴업손해 제외',
      reason: '무직자, 학생, 연금 생활자는 휴업손해가 없지만 주부는 받을 수 있어요.',
      evidence: '준비할 자료: 소득 증빙. 주부라면 가족관계 서류를 준비하고 아래 스위치를 켜세요.',
    },
    daysOffBeyondHospital: {
      title: '입원한 날만 인정',
      reason: '약관상 치료 기간 안에서 쉰 날을 인정하지만, 보험사는 보통 입원 일수만 쳐요.',
      evidence: '준비할 자료: 일할 수 없었다는 의사 소견서, 소득이 줄었다는 증빙',
    },
    dailyAllowance: {
      title: '입원 중 식대 제외',
      reason: '병원에서 식사를 제공했다면 입원 식대는 따로 주지 않아요.',
      evidence: '준비할 자료: 식대가 없는 진료비 내역서',
    },
    futureTreatment: {
      title: '향후치료비 과실상계',
      reason: '향후치료비에서도 내 과실 비율만큼 빼요.',
      evidence: '준비할 자료: 블랙박스 영상처럼 내 과실을 낮출 수 있는 자료',
    },
    minorFutureTreatment: {
      title: '향후치료비 제외',
      reason: '12~14급은 보험사가 향후치료비를 거절할 수 있어요.',
      evidence: '준비할 자료: 치료가 더 필요하다는 의사 소견서',
    },
    paidTreatmentOffset: {
      title: '치료비 과실상계',
      reason: '보험사가 이미 낸 치료비 중 내 과실만큼을 합의금에서 빼요.',
      evidence: '준비할 자료: 보험사의 치료비 지급 내역, 내 과실을 낮출 수 있는 자료',
    },
  },
  finalTitle: '합의하면 보통 더 청구할 수 없어요',
  finalText: '이 금액은 참고용이에요. 합의 여부는 직접 판단해 주세요.',
  nextTitle: '이어서 할 수 있는 일',
};
