// SCAFFOLD
export function ScheduleSection(): null {
  return null;
}
