import { buildDemoClients } from '@/dev/scenarios/demoClients';
import { drawPlaceholderPhoto } from '@/dev/scenarios/placeholderPhoto';
import { createRandom, getItem } from '@/dev/scenarios/random';
import type { MarkSketch, RecordBuilder, VisitRow } from '@/dev/scenarios/recordBuilder';
import { addLocalDays, joinDateAndTime, toInstant } from '@/utils/localDate';

/** Positions in the seeded catalogue. */
export const PROCEDURE = {
  facial: 1,
  cleansing: 2,
  peel: 5,
  microneedling: 7,
  mesotherapy: 13,
  botulinum: 15,
  brows: 17,
};

const HISTORY_DAYS = 150;
const UPCOMING_DAYS = 9;
const START_TIMES = ['09:00', '11:00', '13:30', '15:30', '17:15'];
/** The last clients of the list stop coming this long ago, so that they are due. */
const LAPSED_CLIENT_COUNT = 5;
const LAPSED_DAYS = 45;

const FOREHEAD_POINTS = [
  { x: 0.415, y: 0.255 },
  { x: 0.585, y: 0.255 },
  { x: 0.5, y: 0.355 },
];
const CHEEK_POINTS = [
  { x: 0.34, y: 0.535 },
  { x: 0.66, y: 0.535 },
];
const ASSESSMENT_MARKS: MarkSketch[] = [
  ...FOREHEAD_POINTS.map((point, index) => ({ ...point, colorIndex: index < 2 ? 0 : 1 })),
  ...CHEEK_POINTS.map((point) => ({ ...point, colorIndex: 3, note: 'Dry patch' })),
];
const BOTULINUM_MARKS: MarkSketch[] = FOREHEAD_POINTS.map((point) => ({
  ...point,
  colorIndex: 2,
  product: 'Toxin A',
  amountThousandths: 4000,
  amountUnit: 'units',
  lotNumber: 'BX-2041',
}));
const MESOTHERAPY_MARKS: MarkSketch[] = CHEEK_POINTS.map((point) => ({
  ...point,
  colorIndex: 3,
  product: 'Hyaluronic serum',
  amountThousandths: 500,
  amountUnit: 'ml',
  lotNumber: 'HA-7730',
}));

/** Fills the days around today, except Sundays and today itself. */
function addRoutineVisits(builder: RecordBuilder, clientIds: string[]): void {
  const random = createRandom(7);
  for (let dayOffset = -HISTORY_DAYS; dayOffset <= UPCOMING_DAYS; dayOffset += 1) {
    const date = addLocalDays(builder.today, dayOffset);
    if (dayOffset === 0 || toInstant(date).getDay() === 0) continue;
    const candidateIds =
      dayOffset < -LAPSED_DAYS ? clientIds : clientIds.slice(0, -LAPSED_CLIENT_COUNT);
    for (const time of START_TIMES.filter(() => random.nextFloat() < 0.45)) {
      const columns = random.nextFloat() < 0.07 ? { status: 'cancelled' as const } : {};
      builder.addVisit(
        random.pickItem(candidateIds),
        random.nextInteger(20),
        joinDateAndTime(date, time),
        columns,
      );
    }
  }
}

async function addPhotoPair(
  builder: RecordBuilder,
  visit: VisitRow,
  blemishCount: number,
): Promise<void> {
  await builder.addPhoto(visit.clientId, visit, 'before', await drawPlaceholderPhoto(blemishCount));
  await builder.addPhoto(
    visit.clientId,
    visit,
    'after',
    await drawPlaceholderPhoto(Math.floor(blemishCount / 3)),
  );
}

export async function buildDemoPractice(builder: RecordBuilder): Promise<void> {
  const clientIds = await builder.addClients(buildDemoClients(builder.today));
  const [anna, olena, marta, zofia, lea] = [0, 1, 2, 3, 4].map((index) =>
    getItem(clientIds, index),
  ) as [string, string, string, string, string];
  const getStart = (dayOffset: number, time: string): string =>
    joinDateAndTime(addLocalDays(builder.today, dayOffset), time);

  addRoutineVisits(builder, clientIds.slice(5));

  builder.addVisit(olena, PROCEDURE.facial, getStart(0, '09:00'));
  builder.addVisit(marta, PROCEDURE.peel, getStart(0, '10:15'));
  const currentVisit = builder.addVisit(anna, PROCEDURE.mesotherapy, getStart(0, '11:30'), {
    noteBefore: 'Dry cheeks. No numbing cream.',
  });
  builder.addVisit(zofia, PROCEDURE.microneedling, getStart(0, '14:00'));
  builder.addVisit(lea, PROCEDURE.brows, getStart(0, '15:30'), { status: 'cancelled' });
  builder.addFaceMap(currentVisit, 'before', ASSESSMENT_MARKS);
  builder.addFaceMap(currentVisit, 'after', MESOTHERAPY_MARKS);
  await addPhotoPair(builder, currentVisit, 12);

  const peelVisit = builder.addVisit(anna, PROCEDURE.peel, getStart(-28, '19:00'), {
    noteAfter: 'Mild redness. Review in four weeks.',
  });
  builder.addFaceMap(peelVisit, 'before', ASSESSMENT_MARKS);
  await addPhotoPair(builder, peelVisit, 30);
  builder.addVisit(anna, PROCEDURE.cleansing, getStart(-70, '19:00'));
  await builder.addPhoto(anna, null, 'other', await drawPlaceholderPhoto(20));

  [anna, marta, zofia].forEach((clientId, index) => {
    const visit = builder.addVisit(clientId, PROCEDURE.botulinum, getStart(-49 + index, '19:00'));
    builder.addFaceMap(visit, 'after', BOTULINUM_MARKS);
  });

  builder.addVisit(lea, PROCEDURE.facial, getStart(-3, '19:00'), { status: 'planned' });
  builder.addVisit(olena, PROCEDURE.brows, getStart(-6, '19:00'), { status: 'planned' });
}
