import { addVisit } from '@/tests/support/records';

export const ANNA = {
  fullName: 'Anna Schneider',
  phone: '+49 151 5550 182',
  birthDate: '1992-01-20',
  skinType: 'sensitive',
  contraindications: 'Isotretinoin',
  allergies: [{ substance: 'Lidocaine', details: 'swelling' }],
};

export function addCompletedVisit(workspace, clientId, columns = {}): Promise<string> {
  return addVisit(workspace, {
    clientId,
    procedureName: 'Chemical peel',
    status: 'completed',
    startAt: '2026-12-15T10:00',
    priceMinor: 8000,
    ...columns,
  });
}
