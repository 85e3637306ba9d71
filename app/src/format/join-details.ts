/** "2 MB · 7 Jan 2027". Falsy details are omitted. */
export function joinDetails(...details: (string | 0 | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
