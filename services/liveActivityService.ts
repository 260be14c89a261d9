import type { Observable } from "rxjs";
import type { ActivityProps } from "@/core/island/activityProps";
import type { Registration } from "@/core/island/registration";

export interface ActivityContent {
  props: ActivityProps;
  /** Orders this content against pushes: iOS ignores the older of two. */
  createdAt: number;
  /** When iOS may mark the content stale, unless an update arrives first. */
  staleAt: number;
}

export interface SystemActivity {
  id: string;
  /** False for an activity that has ended but may still be on the Lock Screen. */
  isActive: boolean;
}

/** ActivityKit. Calls with the id of an activity that iOS has dropped do nothing. */
export interface LiveActivityService {
  /** Whether Live Activities are allowed for the app in the system settings. */
  areActivitiesEnabled(): boolean;
  /** The APNs environment in which this build's tokens are valid. */
  getApnsEnvironment(): Promise<Registration["apnsEnvironment"]>;
  listActivities(): SystemActivity[];
  /** Returns the id of the new activity. Throws if iOS refuses it. */
  startActivity(content: ActivityContent): string;
  /** Returns the displayed content, whether it came from the app or from a push. */
  getActivityProps(activityId: string): ActivityProps | null;
  updateActivity(activityId: string, content: ActivityContent): Promise<void>;
  /** Ends the activity and removes it from the Lock Screen. */
  endActivity(activityId: string): Promise<void>;
  /** Emits the push token once iOS has issued it, and again whenever it rotates. */
  observeToken(activityId: string): Observable<string>;
  /** Emits when the activity ends or is dismissed. An end during a suspension may be missed. */
  observeEnd(activityId: string): Observable<unknown>;
}
