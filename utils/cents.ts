/** Returns `+9`, `−34` (with a minus sign) or `0`. */
export function formatCents(cents: number): string {
  return cents > 0 ? `+${cents}` : String(cents).replace("-", "−");
}
