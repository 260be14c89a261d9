import type { Preview } from "./preview";

/** Drags a row from its center. With `holdMs`, the drag starts with a long press. */
export async function dragRow(
  preview: Preview,
  tickerId: string,
  { offsetX = 0, offsetY = 0, holdMs = 0 },
) {
  const { mouse } = preview.page;
  const box = await preview.getWatchlistRow(tickerId).boundingBox();
  if (!box) throw new Error(`the row of tickerId ${tickerId} is not visible`);
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await preview.page.waitForTimeout(holdMs);
  await mouse.move(x + offsetX, y + offsetY, { steps: 12 });
  await preview.page.waitForTimeout(holdMs);
  await mouse.up();
}
