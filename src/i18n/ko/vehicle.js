export const vehicle = {
  title: '수리·렌트',
  service: '무엇이 필요하세요?',
  services: { repair: '수리', rental: '렌트', both: '둘 다' },
  vehicleTitle: '내 차량',
  placeholders: {
    vehicleModel: '예: 현대 아반떼',
    plateNumber: '예: 12가3456',
    pickupArea: '예: 마포구 합정동',
    damageNotes: '예: 뒤 범퍼가 깨졌고 운행은 가능해요',
  },
  pickupHint: '동네 이름까지만 적어도 돼요.',
  cashTitle: '렌트를 안 하면 35%를 현금으로',
  cashText: '차를 빌리지 않으면 보험사가 통상 렌트비의 35%를 현금으로 줘요.',
  factsTitle: '렌트(대차) 전에 확인하세요',
  facts: {
    duration: '최대 25일까지 보상돼요. 수리가 아주 길면 30일, 전손이면 10일이에요.',
    start: '기간은 정비소에 차를 맡긴 때부터 계산해요.',
    fault: '내 과실이 있으면 그 비율만큼 렌트비를 부담해요.',
    ownFault: '내 과실 {{faultPct}}%만큼은 렌트비를 직접 부담해요.',
  },
};
