// Import this first: React looks for the DevTools hook only once, as its renderer loads.

/** The flag that React sets on a component that it ran, and that its DevTools read too. */
const PERFORMED_WORK = 1;

let drawn = [];

function collectDrawn(fiber) {
  if (fiber.flags % 2 === PERFORMED_WORK) {
    drawn.push({ component: fiber.elementType, props: fiber.memoizedProps });
  }
  // React reuses the children of a part that it skipped, along with their old flags.
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child; child = child.sibling) {
      collectDrawn(child);
    }
  }
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) => collectDrawn(root.current),
};

/** The props of each render of the component during the action. */
export async function rendersOf(component: unknown, action: () => Promise<void>) {
  drawn = [];
  await action();
  return drawn.filter(render => render.component === component).map(({ props }) => props);
}
