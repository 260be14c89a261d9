import { z } from "zod";

/** Returns a schema for an array that keeps the rows which match `rowSchema` and drops the rest. */
export function createRowsSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.array(z.unknown()).transform((rows) =>
    rows.flatMap((row) => {
      const result = rowSchema.safeParse(row);
      return result.success ? [result.data] : [];
    }),
  );
}
