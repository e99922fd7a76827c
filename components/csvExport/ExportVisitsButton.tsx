// SCAFFOLD
/** For Income: an outlined button that exports the completed visits in range. */
export function ExportVisitsButton(_props: { range: import('@/utils/localDate').DateRange }): null {
  return null;
}
