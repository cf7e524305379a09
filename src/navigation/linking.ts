import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';

import type { DeepLinks } from '@/services/core/deepLinks';

import type { AvailableRoutes } from './routes';
import type { RouteDefinition } from './types';

type LinkParams = Record<string, NavigatorScreenParams<ParamListBase>>;

function buildScreenConfig(routes: RouteDefinition[]): Record<string, Pick<RouteDefinition, 'path' | 'parse'>> {
  return Object.fromEntries(
    routes.flatMap(({ name, path, parse }) => (path === undefined ? [] : [[name, { path, parse }]])),
  );
}

/** Only the available routes have links. `rootRouteName` stays under a linked screen, so Back has somewhere to go. */
export function buildLinking(
  { tabRoutes, stackRoutes }: AvailableRoutes,
  rootRouteName: string,
  deepLinks: DeepLinks,
): LinkingOptions<LinkParams> {
  const routes = [...tabRoutes, ...stackRoutes];

  return {
    prefixes: ['vintem://'],
    getInitialURL: deepLinks.getInitialUrl,
    subscribe: deepLinks.subscribe,
    config: {
      initialRouteName: rootRouteName,
      screens: { Tabs: { screens: buildScreenConfig(tabRoutes) }, ...buildScreenConfig(stackRoutes) },
    },
    // Screens trust the types of their params, so a link may set only the query params that its route parses.
    getStateFromPath(path, config) {
      const [pathname = '', queryString = ''] = path.split('?');
      const state = getStateFromPath(pathname, config);
      const routeName = state && findFocusedRoute(state)?.name;
      const paramNames = Object.keys(routes.find((route) => route.name === routeName)?.parse ?? {});
      const params = queryString.split('&').filter((param) => paramNames.some((name) => param.startsWith(`${name}=`)));
      return params.length === 0 ? state : getStateFromPath(`${pathname}?${params.join('&')}`, config);
    },
  };
}
