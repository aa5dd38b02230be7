export const DEMO_OPERATOR_EMAIL = 'operator@example.com';
export const DEMO_HOSPITAL_EMAIL = 'hospital@example.com';

/** Adds the demo operator and the first demo hospital's staff member, unless they exist. */
export async function seedDemoStaff(repositories) {
  await repositories.staff.insert({ email: DEMO_OPERATOR_EMAIL, partnerId: null });
  const [hospital] = await repositories.partnerDirectory.listByExternalIds(['demo-hospital-1']);
  if (hospital) {
    await repositories.staff.insert({ email: DEMO_HOSPITAL_EMAIL, partnerId: hospital.id });
  }
}
