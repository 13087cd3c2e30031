export function hasElapsed(dueAt: string | null | undefined, now: number): boolean {
  return typeof dueAt === 'string' && Date.parse(dueAt) < now;
}
