const FILE_LINK = /^(file|content):\/\//i;
const WASH_LINK = /^[^?#]*\/wash\/?(\?|$)/i;

const held = new Map<string, string>();
let linksSeen = 0;

/**
 * The route for a link from the system. The link itself is held here, because the router decodes a query twice,
 * which breaks a file name that holds "&" or "%". No link can name a screen or its parameters.
 */
export function routeForLink(link: string, isColdStart: boolean): string | null {
  const screen = FILE_LINK.test(link) ? 'open' : WASH_LINK.test(link) ? 'wash' : null;
  if (screen === null) return isColdStart ? '/' : null;
  const ticket = String(++linksSeen);
  held.set(ticket, link);
  return `/${screen}?ticket=${ticket}`;
}

/** Gives a link once, so that a screen that mounts again does not act on it twice. */
export function takeLink(ticket: string): string | null {
  const link = held.get(ticket) ?? null;
  held.delete(ticket);
  return link;
}
