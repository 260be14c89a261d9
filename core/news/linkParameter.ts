/**
 * Protects `link` as a route parameter. expo-router percent-decodes parameters more than once, which
 * would cut a link at "&" or "#" and alter its own escapes, so those are written as "~" and hex.
 */
export function escapeLinkParameter(link: string): string {
  return link.replace(/[%&#+~]/g, (character) => `~${character.charCodeAt(0).toString(16)}`);
}

export function unescapeLinkParameter(parameter: string): string {
  return parameter.replace(/~([0-9a-f]{2})/g, (_escape, hex) =>
    String.fromCharCode(Number.parseInt(hex, 16)),
  );
}
