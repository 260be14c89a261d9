import { z } from "zod";
import type { Stores } from "../createStores";
import { NewerVersionError, parseEnvelope } from "../persistence/storeDefinition";
import { dropOrphanedRules, findInconsistency } from "./backupConsistency";
import { BackupError, describeDamage } from "./backupError";
import {
  BACKUP_STORE_KEYS,
  type BackupStates,
  type BackupStoreKey,
  buildBackupStates,
  getBackupStates,
} from "./backupStates";

const BACKUP_FORMAT = "skerry-backup";
/** Increases when a store joins or leaves the file. Each store has a version of its own. */
const BACKUP_VERSION = 1;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const bodySchema = z.object({
  createdAt: z.int().min(0).max(Date.UTC(9999, 0)),
  stores: z.record(z.string(), z.unknown()),
});

export interface Backup {
  createdAt: number;
  states: BackupStates;
}

export function serializeBackup(stores: Stores, createdAt: number): string {
  const states = dropOrphanedRules(getBackupStates(stores));
  const envelopes = BACKUP_STORE_KEYS.map((key) => [
    key,
    { version: stores[key].definition.version, state: states[key] },
  ]);
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION };
  return JSON.stringify({ ...header, createdAt, stores: Object.fromEntries(envelopes) }, null, 2);
}

function parseJson(text: string): unknown {
  try {
    // trim also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new BackupError(text.includes(BACKUP_FORMAT) ? "incomplete" : "foreign", { cause });
  }
}

function parseStoreState(stores: Stores, key: BackupStoreKey, envelope: unknown): unknown {
  try {
    return parseEnvelope<unknown>(stores[key].definition, envelope);
  } catch (cause) {
    if (cause instanceof NewerVersionError) throw new BackupError("newer", { cause });
    throw new BackupError("damaged", { cause, detail: describeDamage(key, cause) });
  }
}

/** Migrates and validates a whole backup file. Throws a `BackupError` if any part is unusable. */
export function parseBackup(stores: Stores, text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError("foreign", { cause: header.error });
  if (header.data.version > BACKUP_VERSION) throw new BackupError("newer");
  const body = bodySchema.safeParse(json);
  if (!body.success) throw new BackupError("incomplete", { cause: body.error });

  const states = buildBackupStates((key) => parseStoreState(stores, key, body.data.stores[key]));
  const inconsistency = findInconsistency(states);
  if (inconsistency) throw new BackupError("damaged", { detail: inconsistency });
  return { createdAt: body.data.createdAt, states };
}
