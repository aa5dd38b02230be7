import { expect, MAPO_POSITION, test } from '../support/hospitalSteps';

test.beforeEach(async ({ phone, server, account, steps }) => {
  await server.seedDemoData();
  await phone.allowLocation(MAPO_POSITION);
  await phone.openApp(account);
  await steps.openTab('Hospitals');
});

test('nearby list, map and detail', async ({ page, phone, steps, t, captureScreen }) => {
  await steps.pressButton(t('location.useLocation'));
  await expect(page.getByText(t('hospitals.sortedByDistance'))).toBeVisible();
  await captureScreen('hospitals-nearby');

  await steps.pressButton(t('hospitals.showMap'));
  await captureScreen('hospitals-map');
  await steps.pressButton(t('hospitals.showList'));

  await steps.getHospitalCard('가온정형외과의원').click();
  await expect(page.getByText(t('hospitals.emergency'))).toBeVisible();
  await captureScreen('hospital-detail');
  await captureScreen('hospital-detail-full', { isFullLength: true });
  await steps.pressButton(t('common.back'));

  await phone.setOnline(false);
  await captureScreen('hospitals-offline');
});

test('region lists', async ({ page, steps, t, captureScreen }) => {
  await steps.pressButton(t('location.chooseRegion'));
  await steps.pickRegion('11440');
  await page.getByRole('checkbox', { name: t('requests.careTypes.outpatient') }).click();
  await expect(steps.getHospitalCard('가온정형외과의원')).toBeVisible();
  await captureScreen('hospitals-region');

  await page.getByRole('searchbox').fill('없는병원');
  await expect(page.getByText(t('hospitals.noMatchesTitle'))).toBeVisible();
  await captureScreen('hospitals-no-matches');
  await steps.pressButton(t('hospitals.clearFilters'));

  await steps.pressButton(new RegExp(t('location.searchArea')));
  await steps.pickRegion('52800');
  await expect(page.getByText(t('hospitals.emptyDistrictText'))).toBeVisible();
  await captureScreen('hospitals-empty-district');

  await steps.pressButton(t('hospitals.chooseAnotherRegion'));
  await steps.pickRegion('11');
  await expect(page.getByText(t('hospitals.allAcceptInsurance'))).toBeVisible();
  await captureScreen('hospitals-province');
});

test('loading and failure', async ({ page, server, steps, t, captureScreen }) => {
  const heldRoutes = [];
  await page.route(`${server.url}/partners*`, (route) => heldRoutes.push(route));
  await steps.pressButton(t('location.useLocation'));
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await captureScreen('hospitals-loading');

  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('hospitals-error');
});

test('sparse and delisted hospitals', async ({ page, server, steps, t, captureScreen }) => {
  const name = '의료법인새봄의료재단 울릉바다재활요양전문병원 도동분원';
  const region = '47940';
  await server.seedPartners([
    { name, region, lat: null, lng: null, phone: null, departments: [], address: '' },
    { name: '한울의원', region, lat: 37.484, lng: 130.905, inpatient: false, outpatient: false },
  ]);
  await steps.pressButton(t('location.chooseRegion'));
  await steps.pickRegion(region);
  await expect(steps.getHospitalCard(name)).toBeVisible();
  await captureScreen('hospitals-sparse');
  await steps.pressButton(t('hospitals.showMap'));
  await captureScreen('hospitals-map-partial');
  await steps.getHospitalCard('한울의원').click();
  await captureScreen('hospital-detail-not-bookable');
  await steps.pressButton(t('common.back'));

  await steps.pressButton(t('hospitals.showList'));
  await steps.getHospitalCard(name).click();
  await captureScreen('hospital-detail-sparse');
  await steps.pressButton(t('common.back'));

  await server.runSql('UPDATE partners SET is_active = false WHERE name = $1', [name]);
  await steps.getHospitalCard(name).click();
  await expect(page.getByText(t('hospitals.unavailableTitle'))).toBeVisible();
  await captureScreen('hospital-detail-delisted');
});
