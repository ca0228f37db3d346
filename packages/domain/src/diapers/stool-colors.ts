export const STOOL_COLORS = [
  { id: 'yellow', label: 'Mustard yellow' },
  { id: 'orange', label: 'Orange' },
  { id: 'green', label: 'Green' },
  { id: 'brown', label: 'Brown' },
  { id: 'black', label: 'Black' },
  { id: 'red', label: 'Red' },
  { id: 'pale', label: 'Pale or white' },
] as const;

export type StoolColorId = (typeof STOOL_COLORS)[number]['id'];

/** An imported color that has no swatch is shown as it was written. */
export function getStoolColorLabel(color: string): string {
  return STOOL_COLORS.find(({ id }) => id === color)?.label ?? color;
}
