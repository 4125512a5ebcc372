const CONTROL_SELECTOR = 'input, textarea, select, button';

/** Focuses the element whose `data-path` is `path`, or else the nearest one in the same subtree. */
export function focusField(path: string): void {
  const escapedPath = CSS.escape(path);
  const field =
    document.querySelector<HTMLElement>(`[data-path="${escapedPath}"]`) ??
    document.querySelector<HTMLElement>(`[data-path^="${escapedPath}."]`);
  if (field) {
    field.scrollIntoView({ block: 'center' });
    const control =
      field.querySelector<HTMLElement>('[aria-invalid="true"]') ??
      field.querySelector<HTMLElement>(CONTROL_SELECTOR);
    (control ?? field).focus({ preventScroll: true });
  } else if (path.includes('.')) {
    focusField(path.slice(0, path.lastIndexOf('.')));
  }
}
