import { createRandom, getItem, type Random } from '@/dev/scenarios/random';
import type { MarkSketch, RecordBuilder } from '@/dev/scenarios/recordBuilder';
import type { ClientInput } from '@/lib/clients/clientSchema';
import { addLocalDays, joinDateAndTime, toLocalTime } from '@/utils/localDate';

/** `large` has ten times the records of `usual`, at the same number of visits a day. */
export const PRACTICE_SIZES = {
  usual: {
    clientCount: 500,
    visitCount: 5000,
    yearCount: 2,
    historyLength: 20,
    markCount: 10,
    photoCount: 50,
  },
  large: {
    clientCount: 5000,
    visitCount: 50_000,
    yearCount: 20,
    historyLength: 200,
    markCount: 100,
    photoCount: 500,
  },
};
export type PracticeSizeName = keyof typeof PRACTICE_SIZES;

/** The client with the long History and the photos. Her visit today has the largest face map. */
export const REGULAR_CLIENT_NAME = 'Aaliyah Regular';

const FIRST_NAMES =
  'Anna Marta Zofia Łucja Lea Jörg Emma Olena Ірина Євгенія Мар’яна Clara Julia Sophie Natalia Daria'.split(
    ' ',
  );
const SURNAME_STEMS =
  'Now Kow Wój Schnei Bran Öh Fisch Hoff Kel Mel Bond Maz Sik Paw Rich Beck Groß Lis Hal Mor'.split(
    ' ',
  );
const SURNAME_ENDINGS = 'ak alska cik der dt ler er mann nyk ar ur ora ter en ińska chuk'.split(
  ' ',
);
/** A lot that some forty visits of either size used. */
export const RECENT_LOT_NUMBER = 'LOT-1002';

const UPCOMING_DAYS = 21;
const PROCEDURE_COUNT = 20;
const VISITS_PER_LOT = 200;

export function generateClientInput(random: Random): Partial<ClientInput> {
  const number = String(random.nextInteger(1e8)).padStart(8, '0');
  return {
    fullName: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(SURNAME_STEMS)}${random.pickItem(SURNAME_ENDINGS)}`,
    phone: `+48 6${number}`,
    email: random.nextFloat() < 0.6 ? `client${number}@example.com` : '',
    birthDate:
      random.nextFloat() < 0.7 ? addLocalDays('1960-01-01', random.nextInteger(16_000)) : '',
    allergies: random.nextFloat() < 0.15 ? [{ substance: 'Lidocaine', details: 'swelling' }] : [],
  };
}

function generateMarks(random: Random, markCount: number, lotIndex: number): MarkSketch[] {
  return Array.from({ length: markCount }, () => ({
    x: 0.28 + random.nextFloat() * 0.44,
    y: 0.22 + random.nextFloat() * 0.52,
    colorIndex: random.nextInteger(6),
    product: `Product ${lotIndex % 12}`,
    amountThousandths: 2000,
    amountUnit: 'units',
    lotNumber: `LOT-${1000 + lotIndex}`,
  }));
}

interface PracticeOptions {
  sizeName: PracticeSizeName;
  seed: number;
  photoBytes: Uint8Array;
}

export async function buildGeneratedPractice(
  builder: RecordBuilder,
  { sizeName, seed, photoBytes }: PracticeOptions,
): Promise<void> {
  const size = PRACTICE_SIZES[sizeName];
  const random = createRandom(seed);
  const dayCount = size.yearCount * 365;
  const [regularId = '', ...clientIds] = await builder.addClients([
    { fullName: REGULAR_CLIENT_NAME },
    ...Array.from({ length: size.clientCount - 1 }, () => generateClientInput(random)),
  ]);

  // Index 0 is the latest visit, so that both sizes have the same calendar around today.
  const visitsPerDay = size.visitCount / dayCount;
  for (let visitIndex = 0; visitIndex < size.visitCount - size.historyLength; visitIndex += 1) {
    const date = addLocalDays(builder.today, UPCOMING_DAYS - Math.floor(visitIndex / visitsPerDay));
    const time = toLocalTime(8 * 60 + Math.floor(visitIndex % visitsPerDay) * 105);
    const columns = random.nextFloat() < 0.08 ? { status: 'cancelled' as const } : {};
    const visit = builder.addVisit(
      random.pickItem(clientIds),
      random.nextInteger(PROCEDURE_COUNT),
      joinDateAndTime(date, time),
      columns,
    );
    if (visit.status === 'completed' && random.nextFloat() < 0.2) {
      builder.addFaceMap(
        visit,
        'after',
        generateMarks(random, 4, Math.floor(visitIndex / VISITS_PER_LOT)),
      );
    }
  }

  const history = Array.from({ length: size.historyLength }, (_, visitIndex) => {
    const startAt = joinDateAndTime(addLocalDays(builder.today, -30 * visitIndex), '07:00');
    const visit = builder.addVisit(regularId, random.nextInteger(PROCEDURE_COUNT), startAt);
    builder.addFaceMap(
      visit,
      'before',
      generateMarks(random, visitIndex === 0 ? size.markCount : 5, 900),
    );
    return visit;
  });
  builder.addVisit(
    getItem(clientIds, 0),
    0,
    joinDateAndTime(addLocalDays(builder.today, -2), '07:00'),
    { status: 'planned' },
  );
  for (let photoIndex = 0; photoIndex < size.photoCount; photoIndex += 1) {
    const visit = getItem(history, Math.floor(photoIndex / 4));
    await builder.addPhoto(
      regularId,
      visit,
      photoIndex % 2 === 0 ? 'before' : 'after',
      photoBytes.slice(),
    );
  }
}

/** A client list as a spreadsheet saves it, for timing the import. */
export function generateClientCsv(rowCount: number, seed: number): string {
  const random = createRandom(seed);
  const rows = Array.from({ length: rowCount }, () => {
    const { fullName, phone, email, birthDate, allergies } = generateClientInput(random);
    return [fullName, phone, email, birthDate, allergies?.[0]?.substance].join(',');
  });
  return ['Name,Phone,Email,Date of Birth,Allergies', ...rows].join('\r\n');
}
