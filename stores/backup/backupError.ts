import { ZodError } from "zod";
import type { BackupStoreKey } from "./backupStates";

/** Enough for the largest portfolio with a full-length note on every lot. */
export const MAX_BACKUP_MEGABYTES = 50;

const TEXT_BY_REASON = {
  tooLarge: {
    title: "This file is too large",
    advice: `A Skerry backup is at most ${MAX_BACKUP_MEGABYTES} MB. Choose the file that Skerry exported.`,
  },
  unreadable: {
    title: "Couldn't open this file",
    advice: "If it's in iCloud Drive, wait for it to download, then try again.",
  },
  foreign: {
    title: "Not a Skerry backup",
    advice: "Choose a .json file that Skerry exported. For a CSV file, go to Holdings as CSV.",
  },
  incomplete: {
    title: "This backup is incomplete",
    advice: "The file was cut short or edited. Download it again, or choose another backup.",
  },
  newer: {
    title: "Update Skerry first",
    advice: "This backup was made by a newer version of Skerry.",
  },
  damaged: { title: "This backup is damaged", advice: "Choose another backup." },
  storageFailed: {
    title: "Couldn't restore the backup",
    advice: "Check that your phone has free storage, then try again.",
  },
};

const LABEL_BY_STORE: Record<BackupStoreKey, string> = {
  watchlist: "watchlist",
  holdings: "holdings",
  alertRules: "alerts",
  feeds: "feeds",
  islandSettings: "island settings",
  preferences: "settings",
  portfolioPreferences: "portfolio settings",
};

export type BackupErrorReason = keyof typeof TEXT_BY_REASON;

/** A refused restore. `title` and `explanation` are for the user. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  readonly title: string;
  readonly explanation: string;

  constructor(reason: BackupErrorReason, options: { detail?: string; cause?: unknown } = {}) {
    super(`restore refused with reason ${reason}`, { cause: options.cause });
    const { title, advice } = TEXT_BY_REASON[reason];
    this.reason = reason;
    this.title = title;
    this.explanation = options.detail ? `${options.detail} ${advice}` : advice;
  }
}

/** Names the part of the file that `parseEnvelope` rejected with `error`. */
export function describeDamage(key: BackupStoreKey, error: unknown): string {
  const entryIndex = error instanceof ZodError ? error.issues[0]?.path[1] : undefined;
  const part = `its ${LABEL_BY_STORE[key]}`;
  return typeof entryIndex === "number"
    ? `Skerry can't read entry ${entryIndex + 1} of ${part}.`
    : `Skerry can't read ${part}.`;
}
