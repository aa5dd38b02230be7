export const signIn = {
  headline: '합의하기 전에,',
  headlineAccent: '내 몫부터 확인하세요.',
  promises: {
    records: { title: '내 기록은 나만 봐요', text: '보내기 전에는 보험사도 못 봐요.' },
    consent: { title: '보낼 정보는 내가 정해요', text: '동의한 항목만 전달해요.' },
    location: { title: '위치 정보는 선택이에요', text: '없어도 모든 기능을 쓸 수 있어요.' },
  },
  contactLabel: '휴대폰 번호 또는 이메일',
  healthConsent: '건강정보 저장에 동의해요',
  healthConsentDetail:
    '처음 가입할 때 필요해요. 사례 비교를 위해 계산 결과의 익명 표본도 보관해요.',
  sendCode: '인증번호 받기',
  privacyLink: '개인정보 처리 안내',
  expired: '로그인이 만료됐어요. 같은 계정으로 로그인하면 이어서 쓸 수 있어요.',
  codeTitle: '인증번호 입력',
  codeSent: '여기로 보낸 6자리 인증번호를 {{minutes}}분 안에 입력해 주세요.',
  codeLabel: '인증번호 6자리',
  signIn: '로그인',
  resend: '인증번호 다시 받기',
  resendIn: '{{seconds}}초 뒤에 다시 받기',
  codeResent: '인증번호를 다시 보냈어요',
  changeContact: '다른 번호나 이메일로 받기',
};
