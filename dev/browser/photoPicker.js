export const photoPicker = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.onchange = () => resolve(input.files[0]?.arrayBuffer() ?? null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
