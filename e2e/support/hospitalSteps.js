import { formatDate } from '../../domain/dateText';
import { findRegion, getRegionName, getShortProvinceName } from '../../domain/regionLookup';
import { getButton, selectTab } from './appSteps';
import { expect, test as base } from './fixtures';

export { expect };

export const MAPO_POSITION = { lat: 37.5549, lng: 126.9239 };

/** The presses that lead through hospital search and booking, in the test's language. */
export function createHospitalSteps({ page, t, language }) {
  const pressButton = (name) => getButton(page, name).click();

  return {
    pressButton,
    openTab: (name) => selectTab(page, t(`common.tabs.${name}`)),
    getHospitalCard: (name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).first(),

    /** Needs the region picker on screen. */
    async pickRegion(code) {
      const { province, district } = findRegion(code);
      const provinceName = getShortProvinceName(province, language);
      await pressButton(provinceName);
      await pressButton(
        district
          ? getRegionName(district, language)
          : t('location.wholeProvince', { province: provinceName }),
      );
    },

    /** `date` must be in this month or the next one. */
    async pickDate(date) {
      const monthTitle = page.getByRole('heading', {
        name: formatDate(date, language, 'yearMonth'),
      });
      await page.getByRole('button', { name: t('common.nextMonth') }).waitFor();
      if (!(await monthTitle.isVisible())) {
        await pressButton(t('common.nextMonth'));
      }
      await pressButton(formatDate(date, language, 'weekdayDate'));
    },
  };
}

export const test = base.extend({
  steps: async ({ page, t, language }, use) => {
    await use(createHospitalSteps({ page, t, language }));
  },
});
