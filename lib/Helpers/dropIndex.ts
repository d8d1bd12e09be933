/** Returns the new index of a row dragged by `offsetY`. It passes a row at half that row's height. */
export function getDropIndex(rowHeights: number[], startIndex: number, offsetY: number): number {
  const step = Math.sign(offsetY);
  let index = startIndex;
  let distance = Math.abs(offsetY);
  while (index + step in rowHeights && distance > rowHeights[index + step] / 2) {
    index += step;
    distance -= rowHeights[index];
  }
  return index;
}
