import { Refusal } from '@leafwall/core/records/Refusal.js';
import { DomUtils, parseDocument } from 'htmlparser2';

/** Real files nest a dozen levels. Thousands would overflow the stack. */
const DEEPEST_NESTING = 100;

const localName = ({ name }) => name.slice(name.indexOf(':') + 1);
const childElements = ({ children }) => children.filter((node) => node.type === 'tag');

export const childrenNamed = (parent, ...names) =>
  childElements(parent).filter((child) => names.includes(localName(child)));

export const allNamed = (parent, ...names) =>
  DomUtils.findAll((element) => names.includes(localName(element)), parent.children);

export const textOf = (elements) => DomUtils.textContent(elements);

function checkNesting(document) {
  let level = [document];
  for (let depth = 0; level.length > 0; depth += 1) {
    if (depth > DEEPEST_NESTING) throw new Refusal('imports.nestedTooDeep');
    level = level.flatMap(childElements);
  }
  return document;
}

export const parseHtml = (text) => checkNesting(parseDocument(text));

/** The root element. The parser forgives a bare "&" and undeclared prefixes, which real files have. */
export function parseXml(text, format) {
  const [root] = childElements(checkNesting(parseDocument(text, { xmlMode: true })));
  // It forgives a file that is cut short too, and would give only the fields before the cut.
  const isWhole = root && (text.includes(`</${root.name}`) || root.children.length === 0);
  if (!isWhole) throw new Refusal('imports.brokenFile', { format });
  return root;
}
