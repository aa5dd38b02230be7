import { SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES } from '@jemok/domain/limits.js';

const TEXTS = {
  ko: {
    subjects: { app: '[제몫] 로그인 인증번호', staff: '[제몫] 백오피스 로그인 인증번호' },
    formatSms: (code) => `[제몫] 인증번호 ${code}\n${MINUTES}분 안에 입력해 주세요.`,
    formatMail: (code) =>
      `인증번호: ${code}\n\n${MINUTES}분 안에 입력해 주세요. 다른 사람에게 알려 주지 마세요.\n` +
      '직접 요청하지 않았다면 이 메일은 무시해도 돼요.',
  },
  en: {
    subjects: { app: 'Your Jemok sign-in code', staff: 'Your Jemok back office sign-in code' },
    formatSms: (code) => `Your Jemok code is ${code}. It lasts ${MINUTES} minutes.`,
    formatMail: (code) =>
      `Your code is ${code}.\n\nIt lasts ${MINUTES} minutes. Do not share it with anyone.\n` +
      'If you did not ask for it, you can ignore this message.',
  },
};

export function formatCodeSms({ code, language }) {
  return { text: TEXTS[language].formatSms(code) };
}

export function formatCodeMail({ code, language, audience }) {
  const texts = TEXTS[language];
  return { subject: texts.subjects[audience], text: texts.formatMail(code) };
}
