export interface Entitlement {
  pro: boolean;
  /** Null when Pro does not expire or was never active. */
  expiresAt: number | null;
  lastCheckedAt: number | null;
}

export function isProActive({pro, expiresAt}: Entitlement, time: number): boolean {
  return pro && (expiresAt === null || time < expiresAt);
}
