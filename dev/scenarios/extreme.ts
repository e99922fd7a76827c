import { MAX_NAME_LENGTH } from '@/constants/limits';
import { PROCEDURE } from '@/dev/scenarios/demo';
import { getItem } from '@/dev/scenarios/random';
import type { RecordBuilder } from '@/dev/scenarios/recordBuilder';
import { joinDateAndTime } from '@/utils/localDate';

const LONG_NAME =
  'Aleksandra Maria Konstancja Wilhelmina von Hohenberg-Lichtenau de la Fuente y Santa Cruz Krzyżanowska-Przybyszewska Junior'.slice(
    0,
    MAX_NAME_LENGTH,
  );

const SUBSTANCES = [
  'Lidocaine',
  'Latex',
  'Methylisothiazolinone',
  'Salicylic acid',
  'Nickel',
  'Fragrance mix',
  'Lanolin',
  'Propolis',
  'Paraphenylenediamine',
  'Chlorhexidine',
];

/** A 120-character name, ten allergies and a seven-digit price, on today's first visit. */
export async function addExtremeRecords(builder: RecordBuilder): Promise<void> {
  const clientIds = await builder.addClients([
    {
      fullName: LONG_NAME,
      phone: '+48 (22) 555 000 111 222',
      email: 'aleksandra.hohenberg-lichtenau@example.com',
      birthDate: '1979-05-17',
      skinType: 'combination',
      contraindications:
        'Anticoagulants, a pacemaker, and keloid scarring after any needle procedure',
      allergies: SUBSTANCES.map((substance) => ({
        substance,
        details: 'swelling and a rash that lasts for several days',
      })),
    },
  ]);
  builder.addVisit(
    getItem(clientIds, 0),
    PROCEDURE.botulinum,
    joinDateAndTime(builder.today, '08:00'),
    {
      priceMinor: 1_234_567_89,
      status: 'completed',
      noteBefore: 'Asked about every ingredient. '.repeat(6).trim(),
    },
  );
}
