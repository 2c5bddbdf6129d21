/** Joins the visible texts of a control into its accessibility label. */
export function joinLabels(...labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}
