import type { FastifyPluginAsync } from "fastify";
import { z } from "zod";
import { OUTLETS } from "./fakeFeeds";
import type { FakeFeedServer } from "./startFakeFeedServer";

const outletIdSchema = z.enum(OUTLETS.map(({ id }) => id));
const breakingSchema = z.object({ title: z.string(), outletId: outletIdSchema }).partial();
const brokenSchema = z.object({ outletId: outletIdSchema, isBroken: z.boolean() });

export const feedControlRoutes: FastifyPluginAsync<{ feedServer: FakeFeedServer }> = async (
  app,
  { feedServer },
) => {
  app.post("/feeds/breaking", async (request) =>
    feedServer.publishBreakingItem(breakingSchema.parse(request.body ?? {})),
  );

  app.post("/feeds/broken", async (request) => {
    const { outletId, isBroken } = brokenSchema.parse(request.body);
    feedServer.setFeedBroken(outletId, isBroken);
    return { outletId, isBroken };
  });
};
