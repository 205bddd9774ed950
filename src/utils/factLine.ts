/** Short facts on one line. Those that are empty are left out. */
export function factLine(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
