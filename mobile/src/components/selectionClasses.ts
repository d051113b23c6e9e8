/** Returns the outline and fill of a selectable control. */
export function getSelectionClasses(isSelected: boolean): string {
  return isSelected ? 'border-highlight bg-highlightSurface' : 'border-border bg-surfaceRaised';
}
