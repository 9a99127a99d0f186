import type { FlashListRef } from "@shopify/flash-list";

import { MIDDLE_LINE_Y } from "@/music/engraving/metrics";
import { engraveSystem } from "@/music/engraving/system/engraveSystem";
import type { SystemPlan } from "@/music/engraving/systemPlan";

/** The room kept in view on each side of a staff's middle line, in staff spaces. */
const STAFF_HALF_EXTENT = 5.5;

/** Scrolls `list` by the least distance that shows a system or, if it is too tall, one staff. */
export function revealStaff(
  list: FlashListRef<SystemPlan>,
  systemIndex: number,
  plan: SystemPlan,
  staffIndex: number,
  isAnimated: boolean,
): void {
  const layout = list.getLayout(systemIndex);
  if (!layout) {
    return;
  }
  const viewHeight = list.getWindowSize().height;
  const viewTop = list.getAbsoluteLastScrollOffset();
  let top = layout.y + list.getFirstItemOffset();
  let bottom = top + layout.height;
  if (Math.abs(top - viewTop) > 2 * Math.max(viewHeight, layout.height)) {
    // Far from the viewport the layout is only an estimate, which `scrollToIndex` refines.
    void list.scrollToIndex({ index: systemIndex });
    return;
  }
  if (layout.height > viewHeight) {
    const system = engraveSystem(plan);
    const pointsPerSpace = layout.height / system.height;
    const middleY = top + ((system.staffTops[staffIndex] ?? 0) + MIDDLE_LINE_Y) * pointsPerSpace;
    top = middleY - STAFF_HALF_EXTENT * pointsPerSpace;
    // The last staff keeps its figures and numerals in view.
    const isLastStaff = staffIndex === system.staffTops.length - 1;
    bottom = isLastStaff ? bottom : middleY + STAFF_HALF_EXTENT * pointsPerSpace;
  }
  const offset = Math.min(top, Math.max(viewTop, bottom - viewHeight));
  if (offset !== viewTop) {
    list.scrollToOffset({ offset, animated: isAnimated });
  }
}
