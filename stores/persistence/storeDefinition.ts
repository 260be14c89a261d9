import { z } from "zod";

export interface StoreDefinition<State> {
  key: string;
  version: number;
  schema: z.ZodType<State>;
  initialState: State;
  /** `migrations[n]` converts the state of version n to version n + 1. */
  migrations?: Record<number, (state: unknown) => unknown>;
  /** The state can be fetched again, so an unreadable value is dropped and not reported. */
  isCache?: boolean;
  /** "Reset all data" keeps this store. */
  isKeptOnReset?: boolean;
}

const envelopeSchema = z.object({ version: z.number().int(), state: z.unknown() });

export class NewerVersionError extends Error {}

export function serializeState<State>(definition: StoreDefinition<State>, state: State): string {
  return JSON.stringify({ version: definition.version, state });
}

/** Migrates and validates a `{ version, state }` envelope. Throws if it is not usable. */
export function parseEnvelope<State>(definition: StoreDefinition<State>, envelope: unknown): State {
  const stored = envelopeSchema.parse(envelope);
  if (stored.version > definition.version) {
    throw new NewerVersionError(
      `${definition.key} has version ${stored.version}, expected at most ${definition.version}`,
    );
  }
  let state = stored.state;
  for (let version = stored.version; version < definition.version; version++) {
    const migrate = definition.migrations?.[version];
    if (!migrate) throw new Error(`${definition.key} has no migration from version ${version}`);
    state = migrate(state);
  }
  return definition.schema.parse(state);
}
