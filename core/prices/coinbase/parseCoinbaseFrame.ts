import { z } from "zod";
import { priceSchema } from "./coin";

const frameSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("ticker"),
    product_id: z.string(),
    price: priceSchema,
    sequence: z.number().optional(),
  }),
  z.object({ type: z.literal("heartbeat"), product_id: z.string() }),
  z.object({ type: z.literal("error"), reason: z.string().default("") }),
]);

export type CoinbaseFrame = z.infer<typeof frameSchema>;

/** Returns undefined for a malformed frame and for the frame types that carry no price. */
export function parseCoinbaseFrame(text: string): CoinbaseFrame | undefined {
  try {
    return frameSchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
