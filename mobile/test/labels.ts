import { screen } from '@testing-library/react-native';

export type Element = ReturnType<typeof screen.getByLabelText>;

export function getLabel({ props }: Element): string {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the visible accessibility labels that match `pattern`, from top to bottom. */
export function listLabels(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(getLabel);
}

/** Returns the value and unit of the visible metric `label`, such as "0.20 km". */
export function getMetric(label: string): string {
  const prefix = `${label}: `;
  return getLabel(screen.getByLabelText(new RegExp(`^${prefix}`))).slice(prefix.length);
}
