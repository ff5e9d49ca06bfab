/** The part of React Navigation's state that is needed to open the same screens again. */
interface RouteTree {
  index?: number;
  routes: { key?: string; name: string; params?: object; state?: RouteTree }[];
}

/**
 * The params of a route that holds a navigator are a navigation command that has already run. A new
 * navigator would run it again and ignore the saved state, so they are dropped.
 */
function dropNavigatorParams(tree: RouteTree): RouteTree {
  return {
    ...tree,
    routes: tree.routes.map((route) =>
      route.state
        ? { ...route, params: undefined, state: dropNavigatorParams(route.state) }
        : route,
    ),
  };
}

function hasRoute(tree: RouteTree, routeKey: string): boolean {
  return tree.routes.some(
    ({ key, state }) => key === routeKey || (state && hasRoute(state, routeKey)),
  );
}

/**
 * Holds the open screens and their drafts outside React, which unmounts everything when Android
 * recreates the activity, as it does after a change of the font size or the language.
 */
export class RetainedScreens {
  private routeTree: RouteTree | undefined;
  private readonly valuesByRouteKey = new Map<string, Map<string, unknown>>();

  getRouteTree(): RouteTree | undefined {
    return this.routeTree;
  }

  /** Discards the values of each screen that is not in tree. */
  setRouteTree(tree: RouteTree | undefined): void {
    this.routeTree = tree && dropNavigatorParams(tree);
    for (const routeKey of this.valuesByRouteKey.keys()) {
      if (!tree || !hasRoute(tree, routeKey)) {
        this.valuesByRouteKey.delete(routeKey);
      }
    }
  }

  getValues(routeKey: string): ReadonlyMap<string, unknown> {
    return this.valuesByRouteKey.get(routeKey) ?? new Map();
  }

  setValue(routeKey: string, name: string, value: unknown): void {
    this.valuesByRouteKey.set(routeKey, new Map(this.getValues(routeKey)).set(name, value));
  }
}
