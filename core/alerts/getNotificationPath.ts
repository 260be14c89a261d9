import { getArticlePath, getTickerPath } from "../deepLinks";
import { notificationDataSchema } from "./notificationData";

/** Returns the route that a notification opens, or null if its data is not recognized. */
export function getNotificationPath(data: unknown): string | null {
  const target = notificationDataSchema.safeParse(data).data;
  if (!target) return null;
  return target.type === "alert" ? getTickerPath(target.tickerId) : getArticlePath(target.link);
}
