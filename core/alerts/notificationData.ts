import { z } from "zod";
import { tickerIdSchema } from "../prices/ticker";

/** What a notification opens. expo-notifications reads it from the `body` key of the payload. */
export const notificationDataSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("alert"), tickerId: tickerIdSchema }),
  z.object({ type: z.literal("news"), link: z.url({ protocol: /^https?$/ }) }),
]);

export type NotificationData = z.infer<typeof notificationDataSchema>;
