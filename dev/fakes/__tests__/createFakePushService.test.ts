import { createTestPhone } from "@/dev/testing/createTestRuntime";
import { createFakePushService } from "../createFakePushService";

async function createPermittedPhone() {
  const phone = createTestPhone();
  const push = createFakePushService(phone);
  const token = await push.getToken();
  push.changePermission("granted");

  function sendPush(title: string, overrides = {}) {
    const payload = { aps: { alert: { title, body: "" } } };
    phone.pushes$.next({ token, pushType: "alert", priority: 10, payload, ...overrides });
  }

  const getTitles = () => push.state.getState().notifications.map(({ title }) => title);
  return { push, sendPush, getTitles };
}

describe("createFakePushService", () => {
  it("replaces the notification that has the same collapse id", async () => {
    const { sendPush, getTitles } = await createPermittedPhone();

    sendPush("original", { collapseId: "a" });
    sendPush("other", { collapseId: "b" });
    sendPush("retry", { collapseId: "a" });

    expect(getTitles()).toEqual(["retry", "other"]);
  });

  it("ignores a push for another device", async () => {
    const { sendPush, getTitles } = await createPermittedPhone();

    sendPush("move", { token: "0123456789abcdef" });

    expect(getTitles()).toEqual([]);
  });

  it("shows nothing without permission", async () => {
    const { push, sendPush, getTitles } = await createPermittedPhone();
    push.changePermission("denied");

    sendPush("move");

    expect(getTitles()).toEqual([]);
  });
});
