import { createLiveActivity } from "expo-widgets";
import { ACTIVITY_NAME, type ActivityProps } from "../core/island/activityProps";
import { IslandLayout } from "./islandLayout";

export const islandActivity = createLiveActivity<ActivityProps>(ACTIVITY_NAME, IslandLayout);
