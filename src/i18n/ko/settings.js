export const settings = {
  signedInAs: '로그인 계정',
  profile: '이름과 연락처',
  profileEmpty: '처음 요청할 때 입력해요',
  profileNote: '요청할 때 동의한 경우에만 병원이나 업체에 전달해요. 로그인 계정은 바뀌지 않아요.',
  name: '이름',
  contactPhone: '연락받을 번호',
  language: '언어',
  credits: '데이터 출처',
  version: '제몫 {{version}}',
  signOut: '로그아웃',
  signOutTitle: '로그아웃할까요?',
  signOutText: '이 휴대폰에서 기록을 지워요. 전송된 기록은 다시 로그인하면 볼 수 있어요.',
  signOutAnyway: '버리고 로그아웃',
  unsyncedTitle: '이 휴대폰에만 있는 내용이 있어요',
  unsyncedText:
    '임시 저장한 기록과 쓰다 만 내용은 사라져요. 남기려면 인터넷에 연결해 입력을 마쳐 주세요.',
  deleteAccount: '계정 삭제',
  deleteTitle: '계정을 삭제할까요?',
  deleteText: '아래 내용을 서버와 이 휴대폰에서 지워요.',
  deletedItems: [
    '로그인 계정, 이름, 연락처',
    '모든 사고, 부상·치료 내용, 계산 결과',
    '보험사 링크 (더 이상 열리지 않아요)',
    '모든 요청 (확정된 일정은 직접 전화로 취소해 주세요)',
  ],
  deleteNote: '유사 사례의 익명 표본은 남아요. 표본에는 식별 정보가 없어요.',
  deleteAcknowledge: '되돌릴 수 없다는 점을 확인했어요',
  deleteConfirm: '계정 삭제하기',
  accountDeleted: '계정을 삭제했어요',
  creditTopics: {
    rates: {
      title: '기준 금액·급수·기한',
      items: [
        '기준 금액은 자동차보험 약관의 대인배상 지급기준(DB손해보험 2024년판)과 일용근로자 임금을 따라요.',
        '상해급수와 기한은 자동차손해배상 보장법과 시행령을 따라요. 진단명 선별과 영문 표기는 AI 모델이 작성했어요.',
      ],
    },
    regions: {
      title: '지역',
      items: [
        '통계청 SGIS(sgis.kostat.go.kr, 공공누리 제1유형)의 행정동 경계를 vuski/admdongkor(CC BY 4.0)가 가공한 자료예요. 일반구를 시로 합치고 지역마다 대표 지점을 계산했어요.',
        '영문 이름은 southkorea/southkorea-maps의 SGIS 2018 자료(공공누리 제1유형)예요. 시·도와 시·군·구 25곳은 AI 모델이 로마자로 옮겼어요.',
      ],
    },
    hospitals: {
      title: '병원',
      items: ['병원 목록에는 건강보험심사평가원의 병원정보서비스 자료가 쓰일 수 있어요.'],
    },
    design: {
      title: '글꼴과 아이콘',
      items: ['프리텐다드, 길형진 (SIL Open Font License 1.1)', 'Lucide 아이콘 (ISC License)'],
    },
  },
};
