/** Joins the parts of a subtitle, omitting the missing ones: "Apple · Jan 8, 2026". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
