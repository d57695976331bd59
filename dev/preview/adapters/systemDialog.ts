import './systemDialog.css';

interface SystemDialogOptions {
  title: string;
  text: string;
  action?: {label: string; onClick(): void};
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Shows a stand-in for an OS sheet over the app. Every button closes it. */
export function showSystemDialog({
  title,
  text,
  action,
}: SystemDialogOptions): void {
  const form = createElement('form', {method: 'dialog'});
  if (action) {
    form.append(
      createElement('button', {
        textContent: action.label,
        onclick: action.onClick,
      }),
    );
  }
  form.append(createElement('button', {textContent: 'Close'}));

  const dialog = createElement('dialog', {
    className: 'system-dialog',
    ariaLabel: title,
  });
  dialog.onclose = () => dialog.remove();
  dialog.append(
    createElement('h2', {textContent: title}),
    createElement('p', {textContent: text}),
    form,
  );
  document.querySelector('#phone')?.append(dialog);
  dialog.show();
}
