import Constants from "expo-constants";
import { z } from "zod";
import { COINBASE_URL, COINBASE_WEB_SOCKET_URL, YAHOO_URL } from "@/core/prices/providerUrls";

const appConfigSchema = z.object({
  relayUrl: z.url(),
  coinbaseUrl: z.url().default(COINBASE_URL),
  coinbaseWebSocketUrl: z.url().default(COINBASE_WEB_SOCKET_URL),
  yahooUrl: z.url().default(YAHOO_URL),
});

/** Returns the server addresses that app.config.ts put into the build. */
export function readAppConfig(): z.infer<typeof appConfigSchema> {
  return appConfigSchema.parse(Constants.expoConfig?.extra);
}
