export function padTwoDigits(value: number | string): string {
  return String(value).padStart(2, "0");
}
