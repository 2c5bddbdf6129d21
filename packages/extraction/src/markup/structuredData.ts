import { Parser } from 'htmlparser2';

export type DataNode = Record<string, unknown>;

/** An open element: the microdata item around it, and the property that its text will fill. */
type Scope = { node: DataNode; textProperty?: string; textStartIndex: number; isJsonLd: boolean };

const MAX_PROPERTY_FRAGMENT_COUNT = 50;

export function isDataNode(value: unknown): value is DataNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the values of a property, which may be one value or an array. */
export function listValues(node: DataNode, property: string): unknown[] {
  return [node[property] ?? []].flat();
}

function parseJsonLd(json: string): DataNode[] {
  try {
    const nodes = [JSON.parse(json) as unknown].flat().filter(isDataNode);
    return nodes.flatMap((node) => [node, ...listValues(node, '@graph').filter(isDataNode)]);
  } catch {
    // Invalid markup is common, and the visible text still has the order.
    return [];
  }
}

function addProperty(node: DataNode, property: string, value: unknown): void {
  const values = node[property];
  if (Array.isArray(values)) {
    values.push(value);
  } else {
    node[property] = [value];
  }
}

/** Returns the JSON-LD nodes of `html`, and its microdata items in the same form. */
export function readStructuredData(html: string): DataNode[] {
  const nodeLists: DataNode[][] = [];
  const scopes: Scope[] = [];
  const textFragments: string[] = [];

  function openScope(tagName: string, attributes: Partial<Record<string, string>>): void {
    const { itemprop, itemtype, content, href, type } = attributes;
    const parentNode = scopes.at(-1)?.node ?? {};
    const ownNode = itemtype === undefined ? undefined : { '@type': itemtype.split('/').at(-1) };
    const value = ownNode ?? content ?? (tagName === 'link' ? href : undefined);
    if (ownNode) {
      nodeLists.push([ownNode]);
    }
    if (itemprop !== undefined && value !== undefined) {
      addProperty(parentNode, itemprop, value);
    }
    scopes.push({
      node: ownNode ?? parentNode,
      textProperty: value === undefined ? itemprop : undefined,
      textStartIndex: textFragments.length,
      isJsonLd: tagName === 'script' && type === 'application/ld+json',
    });
  }

  function closeScope(): void {
    const scope = scopes.pop();
    const startIndex = scope?.textStartIndex ?? 0;
    const getText = (): string =>
      textFragments.slice(startIndex, startIndex + MAX_PROPERTY_FRAGMENT_COUNT).join('');
    if (scope?.isJsonLd) {
      nodeLists.push(parseJsonLd(getText()));
    } else if (scope?.textProperty !== undefined) {
      addProperty(scope.node, scope.textProperty, getText());
    }
  }

  new Parser({
    onopentag: openScope,
    ontext: (text) => textFragments.push(text),
    onclosetag: closeScope,
  }).end(html);
  return nodeLists.flat();
}
