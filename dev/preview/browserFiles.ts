import type { DocumentService, PhotoPicker } from '../../src/core/device/services';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function downloadBlob(fileName: string, blob: Blob): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(_source, maxCount) {
    const files = (await chooseFiles('image/*', maxCount > 1)).slice(0, maxCount);
    if (files.length === 0) {
      return { outcome: 'cancelled' };
    }
    return {
      outcome: 'picked',
      photos: files.map(file => ({
        uri: URL.createObjectURL(file),
        appendToForm: (form, fieldName) => form.append(fieldName, file),
      })),
    };
  },
};

export const browserDocuments: DocumentService = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles('', false);
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
  async saveCsv(fileName, text) {
    downloadBlob(fileName, new Blob([text], { type: 'text/csv' }));
    return true;
  },
  async openPdf({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`PDF download failed with status ${response.status}`);
    }
    downloadBlob(fileName, await response.blob());
  },
  // The browser owns its downloads, so the preview has no copies.
  deleteDownloads: async () => undefined,
};
