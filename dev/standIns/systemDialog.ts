export interface SystemDialogOptions<Action extends string> {
  title: string;
  actions: Record<Action, string>;
  checkboxes?: { value: string; label: string; isChecked: boolean }[];
}

export interface SystemDialogResult<Action extends string> {
  /** Null when the dialog was dismissed. */
  action: Action | null;
  checkedValues: string[];
}

const DIALOG_STYLE = `width: 264px; padding: 24px; border: 0; border-radius: 28px;
  color-scheme: light dark; font: 15px system-ui, sans-serif`;
const TITLE_STYLE = 'margin: 0 0 16px; font-size: 18px; font-weight: 500; text-align: center';
const LIST_STYLE = 'max-height: 45vh; overflow-y: auto';
const LABEL_STYLE = 'display: flex; align-items: center; gap: 10px; min-height: 44px';
const BUTTON_STYLE = `width: 100%; min-height: 48px; margin-top: 4px; border: 0; border-radius: 12px;
  background: #d3e3fd; color: #041e49; font: inherit; font-weight: 500; cursor: pointer`;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

/** Stands in for a dialog that the operating system draws over the app. */
export async function showSystemDialog<Action extends string>({
  title,
  actions,
  checkboxes = [],
}: SystemDialogOptions<Action>): Promise<SystemDialogResult<Action>> {
  const labels = checkboxes.map(({ value, label, isChecked }) => {
    const input = Object.assign(createElement('input', 'flex: none'), { type: 'checkbox', name: 'item' });
    return createElement('label', LABEL_STYLE, Object.assign(input, { value, checked: isChecked }), label);
  });
  const buttons = Object.entries<string>(actions).map(([value, label]) =>
    Object.assign(createElement('button', BUTTON_STYLE, label), { value }),
  );
  const form = createElement('form', '', createElement('div', LIST_STYLE, ...labels), ...buttons);
  form.method = 'dialog';
  const dialog = createElement('dialog', DIALOG_STYLE, createElement('h2', TITLE_STYLE, title), form);
  dialog.ariaLabel = title;

  document.body.append(dialog);
  dialog.showModal();
  await new Promise((resolve) => (dialog.onclose = resolve));
  dialog.remove();
  return {
    action: (dialog.returnValue as Action) || null,
    checkedValues: new FormData(form).getAll('item').map(String),
  };
}
