function readBase64(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export const documentPicker = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, readBase64: () => readBase64(file) });
      };
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
