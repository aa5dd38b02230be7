// The wording of an estimate's lines, shared by the app and the insurer's page.
import BigNumber from 'bignumber.js';
import { DAYS_PER_MONTH, getEffectiveMonthlyIncome, ROUNDING_UNIT } from './estimate.js';
import { formatNumber } from './money.js';

const ADDITION_TYPES = ['consolation', 'lostIncome', 'otherDamages', 'futureTreatment'];
const DEDUCTION_LINE_TYPES = ['faultDeduction', 'consolationDeduction', 'roundingDeduction'];

const TEXTS = {
  en: {
    consolation: 'Consolation money',
    lostIncome: 'Lost income',
    otherDamages: 'Other damages',
    futureTreatment: 'Future treatment',
    roundingDeduction: 'Rounded down',
    formatFaultLabel: (faultPct) => `Fault share, ${faultPct}%`,
    formatGrade: (grade) => `Injury grade ${grade}`,
    formatDays: (count) => (count === 1 ? '1 day' : `${count} days`),
    formatVisits: (count) => (count === 1 ? '1 visit' : `${count} visits`),
    formatFaultBasis: (arithmetic) => `Lost income and other damages: ${arithmetic}`,
    formatConsolationBasis: (arithmetic) => `Consolation money: ${arithmetic}`,
    roundingBasis: `To the ${formatNumber(ROUNDING_UNIT)} won below`,
    incomeFloorNote: 'The daily-labourer wage is used, as the income is below it.',
  },
  ko: {
    consolation: '위자료',
    lostIncome: '휴업손해',
    otherDamages: '그 밖의 손해배상금',
    futureTreatment: '향후치료비',
    roundingDeduction: '끝자리 버림',
    formatFaultLabel: (faultPct) => `과실상계 ${faultPct}%`,
    formatGrade: (grade) => `상해급수 ${grade}급`,
    formatDays: (count) => `${count}일`,
    formatVisits: (count) => `${count}회`,
    formatFaultBasis: (arithmetic) => `휴업손해·그 밖의 손해 ${arithmetic}`,
    formatConsolationBasis: (arithmetic) => `위자료 ${arithmetic}`,
    roundingBasis: `${formatNumber(ROUNDING_UNIT)}원 미만`,
    incomeFloorNote: '소득이 더 낮아 일용근로자 임금 적용',
  },
};

function describeBases(estimate, rateTable, texts) {
  const { injury, faultPct } = estimate.inputs;
  const income = formatNumber(getEffectiveMonthlyIncome(injury, rateTable));
  const ratePct = new BigNumber(rateTable.lostIncomeRate).shiftedBy(2).toFixed();
  const formatShare = (amount) => `${formatNumber(amount)} × ${faultPct}%`;
  return {
    consolation: texts.formatGrade(injury.grade),
    lostIncome: `${income} ÷ ${DAYS_PER_MONTH} × ${texts.formatDays(injury.daysOff)} × ${ratePct}%`,
    otherDamages: [
      `${texts.formatDays(injury.hospitalDays)} × ${formatNumber(rateTable.dailyAllowance)}`,
      `${texts.formatVisits(injury.outpatientVisits)} × ${formatNumber(rateTable.perVisitAllowance)}`,
    ].join(' + '),
    futureTreatment: `${texts.formatVisits(injury.futureVisits)} × ${formatNumber(injury.futureCostPerVisit)}`,
    faultDeduction: texts.formatFaultBasis(
      formatShare(estimate.lostIncome + estimate.otherDamages),
    ),
    consolationDeduction: texts.formatConsolationBasis(formatShare(estimate.consolation)),
    roundingDeduction: texts.roundingBasis,
  };
}

/**
 * Lists the four additions, then the deductions that are not zero.
 * @param estimate calculateEstimate's result with `inputs: { injury, faultPct }`.
 * @returns {{ type, label, basis, note: string | null, amount, isDeduction }[]} Amounts are positive.
 */
export function describeEstimateLines({ estimate, rateTable, language }) {
  const texts = TEXTS[language];
  const { injury, faultPct } = estimate.inputs;
  const bases = describeBases(estimate, rateTable, texts);
  const isIncomeFloorApplied =
    injury.daysOff > 0 && injury.monthlyIncome < rateTable.minMonthlyIncome;
  const deductionTypes = DEDUCTION_LINE_TYPES.filter((type) => estimate[type] > 0);

  return [...ADDITION_TYPES, ...deductionTypes].map((type) => ({
    type,
    label: texts[type] ?? texts.formatFaultLabel(faultPct),
    basis: bases[type],
    note: type === 'lostIncome' && isIncomeFloorApplied ? texts.incomeFloorNote : null,
    amount: estimate[type],
    isDeduction: deductionTypes.includes(type),
  }));
}
