export const vehicle = {
  title: 'Repair & rental',
  service: 'What do you need?',
  services: { repair: 'Repair', rental: 'Rental', both: 'Both' },
  vehicleTitle: 'Your vehicle',
  placeholders: {
    vehicleModel: 'e.g. Hyundai Avante',
    plateNumber: 'e.g. 12가3456',
    pickupArea: 'e.g. Hapjeong-dong, Mapo-gu',
    damageNotes: 'e.g. Rear bumper cracked, still drives',
  },
  pickupHint: 'The neighbourhood is enough.',
  cashTitle: 'No rental? Take 35% in cash',
  cashText: 'If you do not rent a car, the insurer pays you 35% of the usual rental rate.',
  factsTitle: 'Before you rent',
  facts: {
    duration: 'The insurer covers up to 25 days: 30 for a very long repair, 10 for a total loss.',
    start: 'The days count from when you hand your car to the repair shop.',
    fault: 'If you are partly at fault, you pay that share of the rental.',
    ownFault: 'You pay your fault share of the rental: {{faultPct}}% for this accident.',
  },
};
