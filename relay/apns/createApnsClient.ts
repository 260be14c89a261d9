import {
  type ApnsChannel,
  type ApnsStatus,
  createApnsChannel,
} from "@/relay/apns/createApnsChannel";
import type { ApnsConfig } from "@/relay/config";
import type { RelayContext } from "@/relay/runtime/relayContext";

export interface ApnsClient extends Pick<ApnsChannel, "sendPush" | "close"> {
  getStatusByEnvironment(): Record<string, ApnsStatus>;
}

/** Routes each push to the channel of its environment, so that one cannot stall the other. */
export function createApnsClient(
  context: Omit<RelayContext, "database">,
  config: ApnsConfig,
): ApnsClient {
  const channelByEnvironment = new Map<string, ApnsChannel>();
  for (const [environment, endpoint] of Object.entries(config.endpoints)) {
    const logger = context.logger.child({ environment });
    const channel = createApnsChannel({ ...context, logger }, config, endpoint);
    channelByEnvironment.set(environment, channel);
  }

  return {
    // Rows can outlive the key of their environment.
    sendPush: (push) =>
      channelByEnvironment.get(push.environment)?.sendPush(push) ??
      Promise.resolve({ type: "rejected" }),

    getStatusByEnvironment: () =>
      Object.fromEntries(
        [...channelByEnvironment].map(([environment, channel]) => [
          environment,
          channel.getStatus(),
        ]),
      ),

    async close() {
      await Promise.all([...channelByEnvironment.values()].map((channel) => channel.close()));
    },
  };
}
