const NUMBER_AND_UNIT_PATTERN = /(\d°?) (?=(?:[ck]?m|ft|\/?ha|\/?ac|[%NESW])(?:$|[\s²³/.,;:)]))/g;

/** Puts a no-break space between each number and its unit, percent sign or compass direction. */
export function preventUnitBreaks(text: string): string {
  return text.replace(NUMBER_AND_UNIT_PATTERN, '$1\u00a0');
}
