export const PORTFOLIO_PATH = "/portfolio";
export const MANAGE_PATH = "/portfolio/manage";
export const IMPORT_PATH = "/portfolio/import";

export function getHoldingPath(tickerId: string): string {
  return `/portfolio/${encodeURIComponent(tickerId)}`;
}
