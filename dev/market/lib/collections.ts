export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`Index ${index} is outside an array of length ${elements.length}`);
  }
  return element;
}

/** `Map.groupBy` needs Node 21. */
export function groupBy<Element, Key>(
  elements: readonly Element[],
  getKey: (element: Element) => Key,
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

export function memoize<Result>(calculate: (key: string) => Result): (key: string) => Result {
  const results = new Map<string, Result>();
  return (key) => {
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = calculate(key);
    results.set(key, result);
    return result;
  };
}
