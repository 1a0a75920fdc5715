/** Opens the browser's file dialog. */
export function chooseFile(extension: string, onChosen: (file: File) => void): void {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: extension,
    hidden: true,
  });
  input.oncancel = () => input.remove();
  input.onchange = () => {
    input.remove();
    if (input.files?.[0]) onChosen(input.files[0]);
  };
  // Safari sends no events from an input that is not in the page.
  document.body.append(input);
  input.click();
}
